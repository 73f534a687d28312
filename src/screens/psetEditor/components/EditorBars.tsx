import isEqual from 'fast-deep-equal';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { Action } from '@/hooks/useAction';

interface EditorHeaderProps {
  title: string;
  subtitle: string;
  onOpenMenu(): void;
}

export const EditorHeader = memo(function EditorHeader({
  onOpenMenu,
  ...titles
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation('psetEditor');
  const menuButton = <IconButton icon="dots-vertical" label={t('menu')} onPress={onOpenMenu} />;
  return <ScreenHeader {...titles} action={menuButton} />;
});

export interface EditorButton extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant'
> {
  action: Action;
}

export const EditorActionBar = memo(function EditorActionBar({
  buttons,
}: {
  buttons: EditorButton[];
}): ReactElement {
  return (
    <ActionBar>
      {buttons.map(({ action, ...buttonProps }, index) => (
        <Button key={index} {...buttonProps} isBusy={action.isPending} onPress={action.run} />
      ))}
    </ActionBar>
  );
}, isEqual);
