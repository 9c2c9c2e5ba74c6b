import { findVoice } from './speechVoices';

/** The first five characters of `identifier` are the voice's tag. */
function createVoice(identifier) {
  return { identifier, language: identifier.slice(0, 5) };
}

it.each([
  ['es-US', ['es-ES', 'es-MX', 'es-US']],
  ['es-MX', ['es-ES', 'es-MX']],
  ['es-ES', ['en-US', 'es-ES']],
  ['es-ES-local', ['es-US-network', 'es-ES-local']],
  ['es-US-network', ['es-US-network']],
  [undefined, ['en-US', 'pt-BR']],
])('chooses %s for Spanish among %j', (expectedIdentifier, identifiers) => {
  const voice = findVoice(identifiers.map(createVoice), 'es');

  expect(voice?.identifier).toBe(expectedIdentifier);
});
