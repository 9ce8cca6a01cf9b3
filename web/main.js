import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { startCrashReports } from '../src/redux/device/crashReports';

startCrashReports();
createRoot(/** @type {HTMLElement} */ (document.getElementById('root'))).render(<App />);
