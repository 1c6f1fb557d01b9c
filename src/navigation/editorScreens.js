import { BranchFormScreen } from '../screens/editor/BranchFormScreen';
import { CampaignFormScreen } from '../screens/editor/CampaignFormScreen';
import { EditorHomeScreen } from '../screens/editor/EditorHomeScreen';
import { ImportScreen } from '../screens/editor/ImportScreen';
import { OrganizationFormScreen } from '../screens/editor/OrganizationFormScreen';
import { PrivilegeFormScreen } from '../screens/editor/PrivilegeFormScreen';
import { ReviewScreen } from '../screens/editor/ReviewScreen';

export const EDITOR_SCREENS = {
  EditorHome: EditorHomeScreen,
  EditorOrganization: OrganizationFormScreen,
  EditorCampaign: CampaignFormScreen,
  EditorPrivilege: PrivilegeFormScreen,
  EditorBranch: BranchFormScreen,
  EditorImport: ImportScreen,
  EditorReview: ReviewScreen,
};
