import {createApp} from './create-app.js';
import {parseSettings} from './settings/settings.js';

const settings = parseSettings(process.env);
const app = await createApp(settings);
app.enableShutdownHooks();
await app.listen(settings.PORT, settings.HOST);
