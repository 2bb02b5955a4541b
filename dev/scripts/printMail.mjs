import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Saves a mail's HTML and attachments in a temporary directory, and prints links to them. */
export async function printMail({ email, mail }) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'waydesk-mail-'));
  const files = [{ filename: 'mail.html', content: mail.html || mail.textAsHtml }, ...mail.attachments];
  const lines = [`Mail to ${email}: ${mail.subject}`];
  for (const { filename, content } of files) {
    const filePath = path.join(outputDirectory, path.basename(filename));
    await writeFile(filePath, content);
    lines.push(`  ${pathToFileURL(filePath)}`);
  }
  console.log(lines.join('\n'));
}
