import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { formatCount, joinDetails } from '../../text/counts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';

export function FileCard({ draft, isLocked, onPickFile, onRestart }) {
  const { file, organization, table } = draft;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.file}>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={joinDetails(organization.name, table && formatCount(table.rowCount, 'row'))}
        />
      </View>
      <Button
        variant="text"
        label="Change"
        isDisabled={isLocked}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Change this import"
          actions={[
            { icon: 'document-text-outline', title: 'Choose another file', onPress: onPickFile },
            {
              icon: 'refresh',
              title: 'Start over',
              subtitle: 'For another organization or kind of row',
              onPress: onRestart,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xxs,
  },
  file: { flexGrow: 1, flexBasis: '70%' },
  button: { marginRight: -SPACING.sm },
});
