import { Fragment, type ReactNode } from 'react';
import { create } from 'zustand';
import { MOTION } from '@/constants/theme';

type Render<Answer> = (answer: (value: Answer) => void, open: boolean) => ReactNode;

interface Prompt {
  id: number;
  open: boolean;
  render(open: boolean): ReactNode;
}

const usePrompts = create<Prompt[]>(() => []);
const change = (update: (prompts: Prompt[]) => Prompt[]): void => usePrompts.setState(update, true);
let lastId = 0;

/** Shows a dialog or a sheet until it answers. It then stays a moment with `open` false, to slide away. */
export function prompt<Answer>(render: Render<Answer>): Promise<Answer> {
  return new Promise((resolve) => {
    const id = ++lastId;
    function answer(value: Answer): void {
      change((prompts) => prompts.map((other) => (other.id === id ? { ...other, open: false } : other)));
      setTimeout(() => change((prompts) => prompts.filter((other) => other.id !== id)), MOTION.dialog);
      resolve(value);
    }
    change((prompts) => [...prompts, { id, open: true, render: (open) => render(answer, open) }]);
  });
}

export function PromptHost() {
  return usePrompts().map(({ id, open, render }) => <Fragment key={id}>{render(open)}</Fragment>);
}
