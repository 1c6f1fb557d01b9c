import { ListRow, RowGroup } from './ListRow';
import { Sheet } from './Sheet';

/** `actions` holds the props of each `ListRow`. The menu closes before an action runs. */
export function MenuSheet({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
