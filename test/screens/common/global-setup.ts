import { serveApp } from './serve-app';

export default serveApp;
