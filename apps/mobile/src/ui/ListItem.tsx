import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ListItemProps extends ListRowProps {
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const CHEVRON = <Icon icon={ChevronRight} color="textSecondary" size={20} />;

/** Pass `trailing={null}` for an action that opens no screen. */
export function ListItem({ onPress, isBusy, trailing = CHEVRON, ...props }: ListItemProps): ReactElement {
  return (
    <Touchable
      label={props.title}
      accessibilityHint={props.description}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      <ListRow {...props} trailing={isBusy ? <Spinner /> : trailing} />
    </Touchable>
  );
}
