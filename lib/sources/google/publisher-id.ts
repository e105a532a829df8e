import type { CredentialField } from '../kit/provider';

/** A resource name, an ad client, an app or ad unit id, or the digits alone. */
const ANY_FORM = /^(?:accounts\/)?(?:ca-(?:app-)?)?(?:pub-?)?(\d+)(?:[~/]\d+)?$/i;

export function toPublisherId(text: string): string {
  return text.replace(ANY_FORM, 'pub-$1');
}

export function publisherIdField(help: string): CredentialField {
  return {
    label: 'Publisher ID',
    placeholder: 'pub-1234567890123456',
    help,
    tidy: toPublisherId,
    problemWith: (text) =>
      /^pub-\d{1,20}$/.test(text) ? null : 'A publisher ID is “pub-” followed by 16 digits.',
  };
}
