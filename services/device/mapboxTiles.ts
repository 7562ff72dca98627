import axios from 'axios';

/** The pixel size of a tile, which is a 256-point tile at double density. */
export const TILE_SIZE = 512;

const PROBE_TIMEOUT_MS = 10_000;

export function buildTileUrlTemplate(accessToken: string, isDark: boolean): string {
  const style = isDark ? 'dark-v11' : 'streets-v12';
  return `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(accessToken)}`;
}

/** `UrlTile` has no error event, so one tile is requested to find out whether tiles load. */
export async function canLoadTiles(urlTemplate: string): Promise<boolean> {
  try {
    await axios.get(urlTemplate.replace('{z}/{x}/{y}', '0/0/0'), {
      timeout: PROBE_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    return true;
  } catch {
    return false;
  }
}
