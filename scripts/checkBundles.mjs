// Checks the output of `npm run export:phone`: each Hermes bundle is small and free of dev code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|e2e|test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

function checkBundle(platform) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) return [`${directory} holds no Hermes bundle`];

  const bundlePath = path.join(directory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // Without this, a change in the format of the paths would make the check above pass vacuously.
  if (!sources.includes('/app/App.tsx')) problems.push(`${platform} source map lacks /app/App.tsx`);
  if (size > MAX_BUNDLE_BYTES)
    problems.push(`${platform} bundle is ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  return problems;
}

const problems = ['ios', 'android'].flatMap(checkBundle);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
