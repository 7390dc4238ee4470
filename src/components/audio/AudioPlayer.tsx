import { usePlayer } from '../../device/player';
import { PlayerControls } from './PlayerControls';

interface AudioPlayerProps {
  uri: string | null;
  durationMs?: number;
}

export function AudioPlayer({ uri, durationMs }: AudioPlayerProps) {
  const player = usePlayer(uri, { durationMs });
  return <PlayerControls player={player} />;
}
