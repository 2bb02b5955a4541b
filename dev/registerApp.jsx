import { registerRootComponent } from 'expo';
import { App } from '../App';

export function registerApp(services) {
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
