import { useState } from 'react';
import { LIMITS } from '@/flame/schema';
import { Button } from '../controls/button';
import { TextField } from '../fields/text-field';
import { Dialog } from './dialog';
import { prompt } from './prompt-host';

interface Confirmation {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

export function confirm({ title, message, action, destructive }: Confirmation): Promise<boolean> {
  return prompt<boolean>(
    (answer, open) =>
      open && (
        <Dialog
          title={title}
          message={message}
          onDismiss={() => answer(false)}
          buttons={
            <>
              <Button label="Cancel" className="flex-1" onPress={() => answer(false)} />
              <Button
                label={action}
                variant={destructive ? 'danger' : 'primary'}
                className="flex-1"
                onPress={() => answer(true)}
              />
            </>
          }
        />
      ),
  );
}

interface NameQuestion {
  title: string;
  initial: string;
  action?: string;
}

function NameDialog({ title, initial, action = 'Rename', answer }: NameQuestion & { answer(name?: string): void }) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const submit = (): void => (text.trim() ? answer(text.trim()) : setError('Type a name.'));
  return (
    <Dialog
      title={title}
      onDismiss={() => answer()}
      buttons={
        <>
          <Button label="Cancel" className="flex-1" onPress={() => answer()} />
          <Button label={action} variant="primary" className="flex-1" onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        value={text}
        error={error}
        maxLength={LIMITS.nameLength.max}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

/** Resolves with a trimmed name within the limits, or undefined if the user cancels. */
export function askForName(question: NameQuestion): Promise<string | undefined> {
  return prompt<string | undefined>((answer, open) => open && <NameDialog {...question} answer={answer} />);
}
