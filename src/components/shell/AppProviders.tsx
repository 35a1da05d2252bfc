import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/Toast';
import { chooseLanguage, i18n } from '@/lib/i18n/i18n';
import { useSetting } from '@/lib/settings/use-setting';
import type { AppStore } from '@/lib/store/create-store';
import { ThemeScope } from '@/theme/ThemeScope';

interface AppProvidersProps {
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ store, children }: AppProvidersProps): ReactNode {
  // Android changes language without restarting the app.
  const language = chooseLanguage(useLocales());
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return (
    <Provider store={store}>
      <ChosenTheme>
        <GestureHandlerRootView>
          <ToastHost>
            <SheetHost>{children}</SheetHost>
          </ToastHost>
        </GestureHandlerRootView>
      </ChosenTheme>
    </Provider>
  );
}

function ChosenTheme({ children }: { children: ReactNode }): ReactNode {
  const [choice] = useSetting('theme');
  const [textScale] = useSetting('textScale');
  return (
    <ThemeScope choice={choice} textScale={textScale}>
      {children}
    </ThemeScope>
  );
}
