import {buildApp} from '../app.js';
import {listen} from '../listen.js';

export const usage = 'serve';
export const summary = 'Serves the API and the web app. This is the default.';

export const run = async settings => listen(await buildApp(settings));
