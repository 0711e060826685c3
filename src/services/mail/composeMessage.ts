import { createMimeMessage } from 'mimetext/browser';
import { z } from 'zod';

import { toBase64, toPercentEncoding } from './encoding';
import { MailError, type MailMessage } from './Mail';

const isAddress = (text: string): boolean => z.regexes.html5Email.test(text);
const oneLine = (text: string): string => text.replace(/[\0-\x1f\x7f]+/g, ' ').trim();
const wrapped = (base64: string): string => base64.match(/.{1,76}/g)?.join('\r\n') ?? '';

/**
 * The message as 7-bit MIME. Addresses are checked and all other text is encoded, so nothing typed can
 * add a header or a command, and no line starts with the dot that ends SMTP's data.
 */
export function composeMessage(from: string, message: MailMessage): string {
  if (!isAddress(from)) throw new MailError('refused');
  if (!isAddress(message.to)) throw new MailError('recipient');

  const mime = createMimeMessage();
  mime.setSender({ addr: from, name: oneLine(message.senderName) });
  mime.setRecipient({ addr: message.to });
  mime.setSubject(oneLine(message.subject));
  mime.addMessage({
    contentType: 'text/plain',
    encoding: 'base64',
    data: wrapped(toBase64(message.text.replace(/\r?\n/g, '\r\n'))),
  });

  if (message.attachment) {
    const { fileName, base64 } = message.attachment;
    // mimetext copies a file name into its headers as it is, and misreads one that holds "inline".
    // Older mail apps read the first form (RFC 2047), newer ones the second (RFC 2231).
    mime
      .addAttachment({
        contentType: 'application/pdf',
        filename: `=?utf-8?B?${toBase64(oneLine(fileName))}?=`,
        data: wrapped(base64),
      })
      .setHeader(
        'Content-Disposition',
        `attachment; filename*=utf-8''${toPercentEncoding(oneLine(fileName))}`,
      );
  }
  return mime.asRaw();
}
