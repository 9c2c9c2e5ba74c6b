import { InvalidArgumentError, Option } from 'commander';

export function parseVersionOption(text: string): number {
  if (!/^[1-9]\d{0,11}$/.test(text)) {
    throw new InvalidArgumentError('Write a whole number, such as 7.');
  }
  return Number(text);
}

export function createAllowRemovalsOption(): Option {
  return new Option(
    '--allow-removals',
    'allow removing over a fifth of a source, a category or the whole list',
  );
}
