import { useEffect, useState } from 'react';

/**
 * A component whose code loads when it is first shown, or on `preload()`.
 * React.lazy would do, but Suspense holds its fallback for 300 ms, which is longer than a screen may take to open.
 */
export function onFirstUse(load) {
  let loaded = null;
  const preload = async () => (loaded ??= await load());

  function Loaded(props) {
    const [{ module, error }, setOutcome] = useState({ module: loaded });
    useEffect(() => {
      if (module) return;
      preload().then(
        (arrived) => setOutcome({ module: arrived }),
        (failure) => setOutcome({ error: failure }),
      );
    }, [module]);
    if (error) throw error;
    return module && <module.default {...props} />;
  }

  return Object.assign(Loaded, { preload });
}
