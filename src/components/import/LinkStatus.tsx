import type { LinkImportState, LinkRequest } from '../../hooks/useLinkImport';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppButton } from '../forms';
import { LinkProgress } from './LinkProgress';
import { LinkTips } from './LinkTips';
import { NoticeCard } from './NoticeCard';

interface LinkStatusProps {
  state: LinkImportState;
  onImport: (request: LinkRequest) => void;
}

const FAILURE_NOTICES = {
  unreadable: {
    icon: 'link-variant-off',
    message: "Couldn't read this link. Try screenshots or pasted text.",
  },
  offline: {
    icon: 'wifi-off',
    message: "You're offline. Reconnect, or try screenshots or pasted text.",
  },
} as const;

export function LinkStatus({ state, onImport }: LinkStatusProps) {
  const navigation = useStackNavigation();
  switch (state.status) {
    case 'idle':
      return <LinkTips />;
    case 'loading':
      return <LinkProgress />;
    case 'duplicate':
      return (
        <NoticeCard
          icon="book-check-outline"
          tone="success"
          message="You've already saved this link."
          detail={state.recipe.title}>
          <AppButton
            variant="outline"
            label="Import again"
            onPress={() =>
              onImport({ ...state.request, allowsDuplicate: true })
            }
          />
          <AppButton
            label="Open recipe"
            onPress={() =>
              navigation.replace('Recipe', { recipeId: state.recipe.id })
            }
          />
        </NoticeCard>
      );
    case 'linkedRecipe':
      return (
        <NoticeCard
          icon="play-circle-outline"
          message="This video links to its recipe."
          detail={state.request.url}>
          <AppButton
            label="Import that recipe"
            onPress={() => onImport(state.request)}
          />
        </NoticeCard>
      );
    default:
      return (
        <>
          <NoticeCard tone="warning" {...FAILURE_NOTICES[state.status]}>
            <AppButton
              label="Screenshots"
              onPress={() =>
                navigation.replace('ImageImport', { sourceType: 'screenshot' })
              }
            />
            <AppButton
              variant="outline"
              label="Paste"
              onPress={() => navigation.replace('PasteImport')}
            />
          </NoticeCard>
          <AppButton
            variant="text"
            icon="refresh"
            label="Try again"
            onPress={() => onImport(state.request)}
          />
        </>
      );
  }
}
