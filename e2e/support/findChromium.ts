import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first of EXECUTABLE_NAMES on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );

  if (!executablePath) {
    throw new Error(
      `Chromium not found: PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
