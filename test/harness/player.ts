import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export const PIECE_ID = 'ode-to-joy';

/** Opens the Player above Piece Detail. `params` are the Player route's, and `options` are for `renderApp`. */
export async function openPlayer(params, options = {}) {
  const app = await renderApp(options);
  await app.navigateTo('PieceDetail', { pieceId: PIECE_ID });
  await app.navigateTo('Player', { pieceId: PIECE_ID, ...params });
  await screen.findByRole('button', { name: 'Stop' });
  return app;
}
