import { create } from 'zustand';
import { showError } from '@/components';
import { allTransforms } from '@/flame/edits';
import { Refusal } from '@/flame/refusal';
import { fractalSchema, parseRecord, type Fractal } from '@/flame/schema';
import { artOf, isSameArt, type EditorDocument } from './document';
import { redone, startHistory, undone, withStep, type History } from './history';
import { carrySelection, selectionIn, type Selection } from './selection';

export type Edit = (fractal: Fractal) => Fractal;

/** `fractal` is what the screen shows. During a gesture it runs ahead of `history.present`. */
export interface Session extends Selection {
  document: EditorDocument;
  history: History<Fractal>;
}

/** Undo survives a visit to another fractal, such as a sub-flame's source. */
const REMEMBERED_SESSIONS = 5;

export const useEditor = create<{ session: Session | null }>(() => ({ session: null }));

let earlierSessions: Session[] = [];
let stopFollowing = (): void => {};
let writing = false;

export function currentSelection(): Session {
  const { session } = useEditor.getState();
  if (!session) throw new Refusal('No fractal is open.');
  return session;
}

function show(fractal: Fractal, history = currentSelection().history): void {
  const session = currentSelection();
  useEditor.setState({ session: { ...session, ...carrySelection(session, fractal), history } });
}

/** A change made from elsewhere, as by another browser tab, becomes a step that can be undone. */
function followDocument(): void {
  const { document, history, fractal } = currentSelection();
  const kept = document.read();
  if (writing || !kept || kept === history.present) return;
  if (isSameArt(kept, history.present)) {
    show(fractal === history.present ? kept : fractal, { ...history, present: kept });
  } else show(kept, withStep(history, kept));
}

/** Does nothing if the document has no fractal. */
export function openDocument(document: EditorDocument): void {
  const fractal = document.read();
  if (!fractal) return;
  const { session: open } = useEditor.getState();
  const known = open ? [open, ...earlierSessions] : earlierSessions;
  const resumed = known.find((session) => session.document.key === document.key);
  earlierSessions = known.filter((session) => session !== resumed).slice(0, REMEMBERED_SESSIONS);
  const session = resumed ?? { ...selectionIn(fractal), history: startHistory(fractal) };
  useEditor.setState({ session: { ...session, document } });
  cancelEdit();
  followDocument();
  stopFollowing();
  stopFollowing = document.subscribe(followDocument);
}

/** Writes the history's present to the document and shows it, or shows why not. */
function moveTo(next: () => History<Fractal>): boolean {
  const { document, history: before } = currentSelection();
  try {
    writing = true;
    const history = next();
    if (history !== before) document.write({ ...before.present, ...artOf(history.present) });
    const present = document.read() ?? history.present;
    show(present, { ...history, present });
    return true;
  } catch (error) {
    cancelEdit();
    showError(error);
    return false;
  } finally {
    writing = false;
  }
}

/** Makes one undo step, and ends any gesture. A refusal is shown to the user, changes nothing and gives false. */
export function applyEdit(edit: Edit): boolean {
  const { history } = currentSelection();
  return moveTo(() => {
    const edited = edit(history.present);
    if (isSameArt(edited, history.present)) return history;
    parseRecord(fractalSchema, edited);
    return withStep(history, edited);
  });
}

/** Shows an edit while a finger moves. Each call starts again from the fractal as it was before the gesture. */
export function previewEdit(edit: Edit): void {
  try {
    show(edit(currentSelection().history.present));
  } catch (error) {
    // The picture waits at the last value that was allowed.
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Keeps what the gesture last showed, as one undo step. */
export function commitEdit(): void {
  const { fractal, history } = currentSelection();
  if (fractal !== history.present) applyEdit(() => fractal);
}

export const cancelEdit = (): void => show(currentSelection().history.present);

export function undo(): void {
  commitEdit();
  moveTo(() => undone(currentSelection().history));
}

export function redo(): void {
  commitEdit();
  moveTo(() => redone(currentSelection().history));
}

export function selectLayer(id: string): void {
  const session = currentSelection();
  const layer = session.fractal.layers.find((candidate) => candidate.id === id);
  if (!layer || layer === session.layer) return;
  useEditor.setState({ session: { ...session, ...selectionIn(session.fractal, layer) } });
}

export function selectTransform(id: string): void {
  const session = currentSelection();
  const transform = allTransforms(session.layer).find((candidate) => candidate.id === id);
  if (transform) useEditor.setState({ session: { ...session, transform } });
}
