import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { FormScrollView, type ScrollRef } from './FormScrollView';
import { HomeBarSpacer } from './HomeBarSpacer';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useDocumentTitle } from './useDocumentTitle';

type Props = PageHeaderProps & {
  header?: 'tab' | 'back' | 'close' | 'none';
  /** Turn it off when the page holds a PageList, which scrolls by itself. */
  scroll?: boolean;
  scrollRef?: ScrollRef;
  /** Centres short content between the top and the bottom. */
  centered?: boolean;
  /** Pinned beneath the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen. ThemeRoot keeps it clear of the status bar and the keyboard. */
export function Page({
  header = 'back',
  scroll = true,
  scrollRef,
  centered = false,
  footer,
  children,
  ...heading
}: Props) {
  useDocumentTitle(heading.title);
  const column = `page-column gap-4 ${centered ? 'justify-center' : ''}`;
  const homeBar = header !== 'tab' && <HomeBarSpacer />;
  const scrollsUnderHomeBar = scroll && !footer;

  return (
    <View role="main" className="flex-1 bg-page">
      {header !== 'none' && <PageHeader kind={header} {...heading} />}
      {scroll ? (
        <FormScrollView
          ref={scrollRef}
          // A page of plain text must also scroll from the keyboard.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          className="ring-inside flex-1"
          contentContainerClassName="grow"
        >
          <View className={`${column} grow pb-6 pt-2`}>{children}</View>
          {scrollsUnderHomeBar && homeBar}
        </FormScrollView>
      ) : (
        <View className={`${column} flex-1 pt-2`}>{children}</View>
      )}
      {Boolean(footer) && (
        <View className={header === 'tab' ? '' : 'border-t border-line'}>
          <View className="page-column gap-2 py-3">{footer}</View>
        </View>
      )}
      {!scrollsUnderHomeBar && homeBar}
    </View>
  );
}
