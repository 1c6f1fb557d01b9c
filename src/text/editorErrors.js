/** The editor's words for the error codes of the editor routes. */
import { formatCount } from './counts';
import { describeError } from './errors';

function describeTierInUse({ tier, membership_count, privilege_count }) {
  const members = formatCount(membership_count, 'member');
  const privileges = formatCount(privilege_count, 'privilege');
  return `“${tier}” can't be removed: it is used by ${members} and ${privileges}. Add it back, or rename it instead.`;
}

/** Each value is a message, or a function of the error's `params`. */
export const EDITOR_MESSAGE_BY_CODE = {
  already_published: "A published privilege can be archived, but can't become a draft again.",
  birth_date_requires_yearly: 'A birthday privilege has to renew yearly.',
  credit_requires_value: 'Enter the value that can be spent in parts.',
  date_order: "The end date can't be before the start date.",
  duplicate_rename: 'Give each tier a different name.',
  duplicate_tier: ({ tier }) => `“${tier}” is listed twice.`,
  invalid_url: "This link doesn't have a valid web address.",
  tier_in_use: describeTierInUse,
  unknown_currency: 'Enter a currency code, such as USD or EUR.',
  unknown_reference: 'Choose one that belongs to this organization.',
  unknown_tier: ({ tier }) => `The organization no longer has the tier “${tier}”.`,
};

export function describeOtherOrganization(createdRow, organization) {
  return `Your earlier save did go through, under ${createdRow.organization.name}. Save again to add it to ${organization.name} too, then archive the other one.`;
}

/** For a `url` that does not match the server's pattern. */
export function describeInvalidUrl(url) {
  return url.trim().startsWith('https://')
    ? EDITOR_MESSAGE_BY_CODE.invalid_url
    : 'The link must start with https://';
}

const DESCRIBE_LOGO_ERROR_BY_CODE = {
  file_too_large: ({ max_megabytes }) => `Choose an image of ${max_megabytes} MB or less.`,
  not_an_image: () => "This file isn't an image we can read. Choose a PNG or a JPEG.",
  too_many_pixels: ({ max_megapixels }) =>
    `Choose an image of ${max_megapixels} megapixels or less.`,
};

export function describeLogoError(error) {
  const { code, params } = error.fieldErrors?.file ?? {};
  return (
    DESCRIBE_LOGO_ERROR_BY_CODE[code]?.(params) ??
    describeError(error, { body_too_large: 'Choose a smaller image.' })
  );
}
