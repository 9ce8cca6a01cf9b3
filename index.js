import { AppRegistry } from 'react-native';
import app from './app.json';
import App from './src/App';
import { startCrashReports } from './src/redux/device/crashReports';

startCrashReports();
AppRegistry.registerComponent(app.name, () => App);
