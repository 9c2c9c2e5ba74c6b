import path from 'node:path';

/** Returns the path of a project file relative to the working directory, which keeps messages short. */
export function getProjectPath(relativePath: string): string {
  return path.relative('.', path.join(__dirname, '../..', relativePath));
}
