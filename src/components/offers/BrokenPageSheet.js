import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';

export function BrokenPageSheet({ url, organization, onOpenPage, onClose }) {
  const { name, websiteUrl } = organization;
  const hasFallback = url !== websiteUrl;
  return (
    <Sheet
      title="This page didn't load"
      subtitle={name}
      leading={<IconTile icon="unlink-outline" tone="warning" size={46} />}
      onClose={onClose}
    >
      <AppText color="secondary">
        {hasFallback
          ? 'It may have moved, or be down for a moment. Try again, or look for the offer on their website.'
          : 'Their website may be down for a moment. Try again, or come back later.'}
      </AppText>
      <Button label="Retry" icon="refresh" onPress={() => onOpenPage(url)} />
      {hasFallback && (
        <Button
          variant="secondary"
          label="Open organization website"
          trailingIcon="open-outline"
          onPress={() => onOpenPage(websiteUrl)}
        />
      )}
    </Sheet>
  );
}
