import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useRowField, useRowFormContext } from './rowFormContext';
import { SPACING } from '../../constants/spacing';
import { useUploadLogo } from '../../queries/editor';
import { useServices } from '../../services/context';
import { describeLogoError } from '../../text/editorErrors';
import { OrganizationLogo } from '../organizations/OrganizationLogo';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { IconTile } from '../ui/IconTile';

const LOGO_SIZE = 64;

/** Uploads the image at once. The organization gets it when the form is saved. */
export function LogoField() {
  const { filePicker } = useServices();
  const { form } = useRowFormContext();
  const upload = useUploadLogo(filePicker.pickImage);
  const validate = () => !upload.isPending || 'Wait for the logo to upload, then save again.';
  const { label, error, value: logoUrl, onChange } = useRowField('logoUrl', { validate });
  const [name, brandColor] = useWatch({ control: form.control, name: ['name', 'brandColor'] });

  function setLogo(logo) {
    form.setValue('brandColor', logo.brandColor, { shouldDirty: true });
    onChange(logo.logoUrl);
  }

  const chooseLogo = () => upload.mutate(undefined, { onSuccess: (logo) => logo && setLogo(logo) });

  return (
    <Field label={label} error={upload.error ? describeLogoError(upload.error) : error}>
      <Card style={styles.card}>
        {logoUrl || name.trim() ? (
          <OrganizationLogo organization={{ name, logoUrl, brandColor }} size={LOGO_SIZE} />
        ) : (
          <IconTile icon="image-outline" size={LOGO_SIZE} />
        )}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            isCompact
            label={logoUrl ? 'Change logo' : 'Choose logo'}
            isLoading={upload.isPending}
            onPress={chooseLogo}
          />
          {logoUrl && (
            <Button
              variant="text"
              label="Remove"
              aria-label="Remove logo"
              onPress={() => setLogo({ logoUrl: null, brandColor: null })}
            />
          )}
        </View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
