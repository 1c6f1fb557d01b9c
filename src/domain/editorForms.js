/**
 * Converts between catalog rows, form values and request bodies. Form values hold numbers as typed
 * text, and a list of texts as `{text, savedText}` items, so that a rename can be told from a removal.
 */
import { formatAmountInput, parseAmountInput } from './money';
import { formatCoordinate, parseDecimalInput, parseIntegerInput } from './numberInput';

const buildTextItems = (texts) => texts.map((text) => ({ text, savedText: text }));

/** Leaves out blank items. */
export const listItemTexts = (items) => items.map(({ text }) => text.trim()).filter(Boolean);

export const normalizeCurrency = (text) => text.trim().toUpperCase();

/** Returns minor units; null for an empty `text`, and NaN if it is not an amount of `currency`. */
export function parseValueAmount(text, currency) {
  if (text.trim() === '') return null;
  return /^[A-Z]{3}$/.test(currency) ? (parseAmountInput(text, currency) ?? NaN) : NaN;
}

function listTierRenames(tierItems, savedTiers) {
  return tierItems
    .map(({ savedText, text }) => ({ from: savedText, to: text.trim() }))
    .filter(({ from, to }) => savedTiers.includes(from) && to !== '' && to !== from);
}

const organizationForm = {
  buildValues: (row) => ({
    logoUrl: row.logoUrl ?? null,
    brandColor: row.brandColor ?? null,
    name: row.name ?? '',
    type: row.type ?? null,
    websiteUrl: row.websiteUrl ?? '',
    description: row.description ?? '',
    tiers: buildTextItems(row.tiers ?? []),
  }),
  buildBody(values, savedRow) {
    const tierRenames = listTierRenames(values.tiers, savedRow?.tiers ?? []);
    return {
      ...values,
      tiers: listItemTexts(values.tiers),
      ...(tierRenames.length > 0 && { tierRenames }),
    };
  },
};

const campaignForm = {
  buildValues: (row, today) => ({
    organization: row.organization ?? null,
    title: row.title ?? '',
    pageUrl: row.pageUrl ?? '',
    startsAt: row.startsAt ?? today,
    endsAt: row.endsAt ?? null,
  }),
  buildBody: ({ organization, ...values }) => ({ ...values, orgId: organization?.id }),
};

const privilegeForm = {
  buildValues: (row, today) => ({
    organization: row.organization ?? null,
    title: row.title ?? '',
    validFrom: row.validFrom ?? today,
    validTo: row.validTo ?? null,
    renewPeriod: row.renewPeriod ?? 'none',
    renewInterval: String(row.renewInterval ?? 1),
    redeemUrl: row.redeemUrl ?? '',
    ruleSummary: buildTextItems(row.ruleSummary ?? ['']),
    category: row.category ?? 'other',
    eligibleTiers: row.eligibleTiers ?? [],
    usesPerPeriod: String(row.usesPerPeriod ?? ''),
    valueAmount: row.valueAmount ? formatAmountInput(row.valueAmount, row.currency) : '',
    currency: row.currency ?? '',
    isCredit: row.isCredit ?? false,
    terms: row.terms ?? '',
    campaignId: row.campaignId ?? null,
    channels: row.channels ?? ['online', 'in_store'],
    renewAnchor: row.renewAnchor ?? 'valid_from',
    windowDays: String(row.windowDays ?? ''),
    validWeekdays: row.validWeekdays ?? [],
    promoCode: row.promoCode ?? '',
    requiresEnrollment: row.requiresEnrollment ?? false,
    verificationDate: row.verificationDate ?? null,
  }),
  buildBody({ organization, ...values }) {
    const currency = normalizeCurrency(values.currency);
    const valueAmount = parseValueAmount(values.valueAmount, currency);
    return {
      ...values,
      orgId: organization?.id,
      ruleSummary: listItemTexts(values.ruleSummary),
      renewInterval: values.renewPeriod === 'none' ? 1 : parseIntegerInput(values.renewInterval),
      usesPerPeriod: parseIntegerInput(values.usesPerPeriod),
      windowDays: parseIntegerInput(values.windowDays),
      valueAmount,
      currency: valueAmount === null ? null : currency,
    };
  },
};

const branchForm = {
  buildValues: (row) => ({
    organization: row.organization ?? null,
    name: row.name ?? '',
    address: row.address ?? '',
    lat: row.id ? formatCoordinate(row.lat) : '',
    lon: row.id ? formatCoordinate(row.lon) : '',
    hasAllPrivileges: row.hasAllPrivileges ?? true,
    privilegeIds: row.privilegeIds ?? [],
  }),
  buildBody: ({ organization, ...values }) => ({
    ...values,
    orgId: organization?.id,
    lat: parseDecimalInput(values.lat),
    lon: parseDecimalInput(values.lon),
  }),
};

/** `buildValues(row, today)` gives a default to each field that `row` lacks. */
export const EDITOR_FORMS = {
  organizations: { schemaName: 'OrganizationCreateInput', hasDrafts: false, ...organizationForm },
  campaigns: { schemaName: 'CampaignCreateInput', hasDrafts: true, ...campaignForm },
  privileges: { schemaName: 'PrivilegeCreateInput', hasDrafts: true, ...privilegeForm },
  branches: { schemaName: 'BranchCreateInput', hasDrafts: false, ...branchForm },
};

/** Returns the entries of `fields` that differ from those of `baseFields`. */
function selectChangedFields(baseFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseFields[name]),
    ),
  );
}

/** Returns the `id`, the `version` and the changed fields of `savedRow`. */
export function buildUpdateRequest(resource, values, savedRow) {
  const { buildValues, buildBody } = EDITOR_FORMS[resource];
  const body = buildBody(values, savedRow);
  const savedBody = buildBody(buildValues(savedRow), savedRow);
  return { id: savedRow.id, version: savedRow.version, ...selectChangedFields(savedBody, body) };
}

/** Returns the editor's own `edits`, and the fields to which `latestRow` gives a third value. */
export function compareEdits(resource, values, savedRow, latestRow) {
  const { buildValues } = EDITOR_FORMS[resource];
  const savedValues = buildValues(savedRow);
  const latestValues = buildValues(latestRow);
  const edits = selectChangedFields(savedValues, values);
  const otherEdits = selectChangedFields(savedValues, latestValues);
  const conflictingNames = Object.keys(selectChangedFields(latestValues, edits)).filter(
    (name) => name in otherEdits,
  );
  return { edits, conflictingNames };
}

/**
 * `compareEdits` for a `row` that the form created without getting the response. `changes` are
 * those that were made to it since.
 */
export function compareCreatedRow(resource, values, row, changes) {
  const edits = selectChangedFields(EDITOR_FORMS[resource].buildValues(row), values);
  // Publishing sets this date if it is empty, which is not an edit to undo.
  if (edits.verificationDate === null) delete edits.verificationDate;
  const changedNames = changes.flatMap((change) => change.fieldNames);
  return {
    edits,
    conflictingNames: Object.keys(edits).filter((name) => changedNames.includes(name)),
  };
}

/** A row returns as a draft unless it is known to have been published, so that no draft leaks. */
export function selectRestoredStatus(resource, row) {
  return EDITOR_FORMS[resource].hasDrafts && !row.publishedAt ? 'draft' : 'published';
}
