import { fireEvent, screen, type RenderedApp } from './renderApp';

/** The row of History whose label includes `dateText`, such as "Thu 14 Jan". */
export function querySessionRow(dateText: string) {
  return screen.queryByRole('button', { name: new RegExp(`, ${dateText}, `) });
}

export async function pressSessionRow(app: RenderedApp, dateText: string) {
  await fireEvent.press(querySessionRow(dateText));
  await app.settle();
}

/** Opens the confirmation as a swipe on the row would. */
export async function requestRowDelete(app: RenderedApp, dateText: string) {
  await fireEvent(querySessionRow(dateText), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await app.settle();
}
