import { writeOutputFile } from '../files';
import { getProjectPath } from '../projectPaths';
import { formatCount } from '../text';
import { GUIDES_DIRECTORY, readGuides } from './readGuides';

const BUNDLED_GUIDES_PATH = getProjectPath('assets/data/guides.json');

/** Writes the guides that ship in the app, and returns a line for the command's output. */
export async function bundleGuides(): Promise<string> {
  const guides = await readGuides(GUIDES_DIRECTORY);
  const text = `${JSON.stringify(guides, null, 1)}\n`;
  await writeOutputFile(BUNDLED_GUIDES_PATH, '.json', text);
  return `Wrote ${BUNDLED_GUIDES_PATH}: ${formatCount(guides.length, 'guide')}.`;
}
