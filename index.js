import { registerRootComponent } from 'expo';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { startNativeRuntime } from './src/adapters/nativeRuntime';

const runtime = startNativeRuntime();

preventAutoHideAsync();
registerRootComponent(() => <App runtime={runtime} onReady={hideAsync} />);
