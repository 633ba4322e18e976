import { useEffect, useState } from 'react';
import App from '../../app/App';
import DevMenu from './DevMenu';

const query = new URLSearchParams(globalThis.location?.search);
const samplePlan = query.get('sample');
const hasMenu = !globalThis.workshop?.hidesMenu;

/** The app with the dev menu over it. `?sample=free` or `?sample=pro` loads the sample shop first. */
export default function DevApp({ services, tools }) {
  const [isReady, setIsReady] = useState(!samplePlan);

  useEffect(() => {
    if (!samplePlan) return;
    // Without the parameter, a reload keeps what was done to the sample.
    query.delete('sample');
    history.replaceState(null, '', `${location.pathname}?${query}`);
    tools.loadSample(samplePlan).then(() => setIsReady(true));
  }, [tools]);

  return (
    isReady && (
      <>
        <App services={services} />
        {hasMenu && <DevMenu groups={tools.groups} />}
      </>
    )
  );
}
