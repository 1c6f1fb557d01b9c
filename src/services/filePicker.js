import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** The server cannot decode HEIC. Android converts it to JPEG at any `quality` below 1. */
const IMAGE_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.8,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Android's document providers disagree on the MIME type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function convertPickerResult({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, name: documentName, mimeType }] = assets;
  const file = new File(uri);
  const name = documentName ?? file.name;
  // Android refuses to send a part that has no content type.
  const type = mimeType ?? 'application/octet-stream';
  return { name, size: file.size, formPart: { uri, name, type } };
}

/**
 * Each function resolves with `{name, size, formPart}`, or with null if the user cancels.
 * `formPart` is the value to append to a `FormData`.
 */
export const filePicker = {
  pickImage: async () => convertPickerResult(await launchImageLibraryAsync(IMAGE_OPTIONS)),
  pickSpreadsheet: async () =>
    convertPickerResult(await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES })),
};
