import { randomUUID } from 'node:crypto';
import { RuleError } from '@waydesk/domain';
import { getImage, storeImage } from '../../media/rules.js';
import { readFields, UUID } from '../common/forms.js';

const PROBLEMS_BY_CODE = { unsupported_image: 'imageFormat', image_too_large: 'imagePixels' };

/**
 * Stores an uploaded logo at once, because a browser cannot send a file again with a corrected form.
 * @returns {Promise<{ key: ?string, problem?: string }>} the logo that the form asks for
 */
export async function readLogo(context, request, response) {
  const { logoKey, isLogoRemoved } = readFields(request.body, ['logoKey', 'isLogoRemoved']);
  const key = UUID.test(logoKey) && !isLogoRemoved ? logoKey : null;
  if (request.isFileTooLarge) return { key, problem: 'imageBytes' };
  if (!request.file) return { key };

  const disconnection = new AbortController();
  response.on('close', () => disconnection.abort());
  const { member } = response.locals;
  const upload = { deskId: member.deskId, id: randomUUID(), file: request.file.buffer, signal: disconnection.signal };
  try {
    return { key: await storeImage(context, { members: [member] }, upload) };
  } catch (error) {
    const problem = error instanceof RuleError && PROBLEMS_BY_CODE[error.code];
    if (!problem) throw error;
    return { key, problem };
  }
}

export async function sendLogo(context, request, response) {
  const access = { members: [response.locals.member] };
  const image = await getImage(context, access, { key: request.params.key, isThumbnail: true });
  response.type(image.contentType).send(image.content);
}
