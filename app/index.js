import { registerRootComponent } from 'expo';
import App from './App';
import { startBackgroundWork } from './platform/background';
import { createServices } from './platform/services';

const services = createServices();

startBackgroundWork(services);
registerRootComponent(() => <App services={services} />);
