import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../hooks/services';
import {
  closePrompt,
  finishPrompt,
  usePromptStore,
  type Confirmation,
  type Menu,
} from '../store/prompt';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** The one sheet behind every `showMenu` and `askToConfirm`. */
export function PromptHost() {
  const { t } = useTranslation();
  const state = usePromptStore();
  const prompt = state.phase === 'closed' ? undefined : state.prompt;
  const isSignedIn = useClientState(({ status }) => status === 'signedIn');
  const cancel = () => closePrompt();
  return (
    <Sheet
      visible={state.phase === 'open'}
      title={prompt?.title ?? ''}
      onClose={cancel}
      onHidden={finishPrompt}
      footer={
        <View style={styles.cancel}>
          <Button variant="quiet" label={t('common.cancel')} onPress={cancel} />
        </View>
      }
    >
      {prompt?.kind === 'menu' && isSignedIn && prompt.content}
      {prompt?.kind === 'menu' && <MenuChoices {...prompt} />}
      {prompt?.kind === 'confirmation' && <Question {...prompt} />}
    </Sheet>
  );
}

export function MenuChoices({ choices = [] }: Pick<Menu, 'choices'>) {
  return choices.map(({ label, icon, destructive, selected, onPress }) => {
    const row = { title: label, icon, onPress: () => closePrompt(onPress) };
    return selected === undefined ? (
      <ListRow key={label} destructive={destructive} {...row} />
    ) : (
      <ChoiceRow key={label} role="radio" selected={selected} {...row} />
    );
  });
}

function Question({ message, action, destructive, onConfirm }: Confirmation) {
  return (
    <View style={styles.question}>
      <Text tone="quiet">{message}</Text>
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={action}
        onPress={() => closePrompt(onConfirm)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.l, gap: space.xl },
  cancel: { paddingHorizontal: space.l, paddingVertical: space.s },
});
