const TOKENS_KEY = 'tokens';

export function createFakeTokenStorage(store) {
  async function readTokens() {
    const [serializedTokens] = await store.getMany([TOKENS_KEY]);
    return serializedTokens ? JSON.parse(serializedTokens) : null;
  }

  return {
    readTokens,
    writeTokens: (tokens) => store.setMany([[TOKENS_KEY, JSON.stringify(tokens)]]),
    deleteTokens: () => store.deleteMany([TOKENS_KEY]),
  };
}
