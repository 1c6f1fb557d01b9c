import { EditorHomeScreen } from '../screens/editor/EditorHomeScreen';
import { ImportScreen } from '../screens/editor/ImportScreen';
import { ReviewScreen } from '../screens/editor/ReviewScreen';

export const EDITOR_SCREENS = {
  EditorHome: EditorHomeScreen,
  EditorImport: ImportScreen,
  EditorReview: ReviewScreen,
};
