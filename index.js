import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { rescheduleReminders } from './src/app/rescheduleReminders';
import { createNativeNotifications } from './src/native/createNativeNotifications';
import { createNativeServices } from './src/native/createNativeServices';

// One per process: Android also sends notification events while no activity exists.
const notifications = createNativeNotifications();

function PhoneApp() {
  // One per root view: each Android activity has its own launch link.
  const [services] = useState(() => createNativeServices(notifications));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

// Android runs this task after a change of time zone. On iOS, triggers follow the wall clock.
AppRegistry.registerHeadlessTask(
  'RescheduleReminders',
  () => () => rescheduleReminders(createNativeServices(notifications)),
);
