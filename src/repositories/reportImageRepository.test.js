import { readReportImages } from './reportImageRepository';

const BASE64_BY_KEY = { signature: 'iVBORsignature', logo: '/9j/logo', photo: '/9j/photo', corrupt: '' };

function createWorkspace() {
  return {
    media: {
      async getImagePath(key) {
        if (!(key in BASE64_BY_KEY)) throw new Error(`image ${key} is not cached`);
        return key;
      },
    },
    services: {
      logger: { warn: jest.fn() },
      fileStorage: { readBase64: async (path) => BASE64_BY_KEY[path], getFileUri: async (path) => path },
      documentSharing: {
        async readReducedPhoto(uri, { edgePixels }) {
          if (uri === 'corrupt') throw new Error(`image ${uri} cannot be decoded`);
          return `${uri} at ${edgePixels}`;
        },
      },
    },
  };
}

function buildSignature({ imageKey = 'signature', logoKey = null, photoKeys = [] }) {
  return { imageKey, workSummary: { letterhead: { logoKey }, comments: [{ photoKeys }] } };
}

it('reduces the photos, and keeps the format of the logo and the signature', async () => {
  const images = await readReportImages(createWorkspace(), buildSignature({ logoKey: 'logo', photoKeys: ['photo'] }));

  expect(Object.fromEntries(images)).toEqual({
    signature: 'data:image/png;base64,iVBORsignature',
    logo: 'data:image/jpeg;base64,/9j/logo',
    photo: 'photo at 1200',
  });
});

it('leaves out and logs a logo or photo that cannot be read', async () => {
  const workspace = createWorkspace();
  const signature = buildSignature({ logoKey: 'absent-logo', photoKeys: ['absent', 'corrupt', 'photo'] });

  const images = await readReportImages(workspace, signature);

  expect([...images.keys()]).toEqual(['signature', 'photo']);
  expect(workspace.services.logger.warn).toHaveBeenCalledTimes(3);
});

it("rejects without the signature's image", async () => {
  await expect(readReportImages(createWorkspace(), buildSignature({ imageKey: 'absent' }))).rejects.toThrow('absent');
});
