import { WEB_BUILD_DIRECTORY, buildWebApp, serveWebApp } from './webApp.mjs';
import { startTestStack } from '../../dev/stack.mjs';

export default async function startServices() {
  const build = process.env.E2E_REUSE_BUILD ? null : buildWebApp();
  const [stackResult, buildResult] = await Promise.allSettled([startTestStack(), build]);
  const stack = stackResult.value;
  if (!stack || buildResult.reason) {
    await stack?.stop();
    throw stackResult.reason ?? buildResult.reason;
  }
  const webApp = await serveWebApp();
  process.env.E2E_SERVICES = JSON.stringify({
    webUrl: webApp.url,
    webBuildDirectory: WEB_BUILD_DIRECTORY,
    apiUrl: stack.apiUrl,
    mailUrl: stack.mailUrl,
    environment: stack.environment,
  });
  return async () => {
    webApp.stop();
    await stack.stop();
  };
}
