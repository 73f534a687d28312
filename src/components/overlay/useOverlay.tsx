import { createContext, type ReactNode, useContext, useMemo } from 'react';

import type { NoticeTone } from '@/components/common/Banner';
import { getErrorCode } from '@/domain/appError';

import { type ConfirmOptions, ConfirmSheet } from './ConfirmSheet';
import { ErrorSheet } from './ErrorSheet';
import { OptionSheet, type SelectOptions, type SheetOption } from './OptionSheet';
import { type PromptOptions, PromptSheet } from './PromptSheet';

export interface OverlayHost {
  showToast(message: string, tone?: NoticeTone): void;
  /** Resolves to the value passed to `close`, or to undefined if the sheet is dismissed. */
  showSheet<Value>(
    renderContent: (close: (value?: Value) => void) => ReactNode,
  ): Promise<Value | undefined>;
  closeSheet(): void;
}

export interface MenuItem extends Omit<SheetOption<never>, 'value'> {
  onPress(): void;
}

interface MenuOptions {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

interface Overlay extends OverlayHost {
  /** Explains a failure in a sheet, which unlike a toast cannot go unnoticed. */
  showError(error: unknown): void;
  showMenu(options: MenuOptions): Promise<void>;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  selectOption<Value>(options: SelectOptions<Value>): Promise<Value | undefined>;
  promptText(options: PromptOptions): Promise<string | undefined>;
}

export const OverlayContext = createContext<OverlayHost | null>(null);

/** Toasts and bottom sheets. A new sheet replaces the open one. */
export function useOverlay(): Overlay {
  const host = useContext(OverlayContext);
  if (!host) {
    throw new Error('useOverlay requires an OverlayProvider');
  }
  return useMemo(() => createOverlay(host), [host]);
}

function createOverlay(host: OverlayHost): Overlay {
  function selectOption<Value>(options: SelectOptions<Value>): Promise<Value | undefined> {
    return host.showSheet<Value>(close => <OptionSheet {...options} onSelect={close} />);
  }

  return {
    ...host,
    selectOption,
    showError(error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'cancelled') {
        void host.showSheet(close => <ErrorSheet errorCode={errorCode} onClose={close} />);
      }
    },
    async showMenu({ items, ...titles }) {
      const options = items.map(item => ({ ...item, value: item }));
      const selectedItem = await selectOption({ ...titles, options });
      selectedItem?.onPress();
    },
    async confirmAction(options) {
      const isConfirmed = await host.showSheet<boolean>(close => (
        <ConfirmSheet {...options} onClose={close} />
      ));
      return isConfirmed === true;
    },
    promptText(options) {
      return host.showSheet<string>(close => <PromptSheet {...options} onClose={close} />);
    },
  };
}
