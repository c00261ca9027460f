import type { World } from '../world';
import { type Reply, textReply } from './reply';

const SCRIPT = 'js/urbackup.chash-5d1c0f6b8a7e4392b6c1d0e9f8a7b654.js';

export const NOT_FOUND = textReply(404, 'Sorry. File not found.');

const indexPage = (version: string): string => `<!DOCTYPE html>
<html>
<head>
<title>UrBackup - Keeps your data safe</title>
<script type="text/javascript" src="js/jquery.js"></script>
<script type="text/javascript" src="${SCRIPT}"></script>
</head>
<body>
<div style="display:none" id="server_version_full">${version}</div>
</body>
</html>
`;

/** 2.5.33 is 2005003300. */
function versionNumber(version: string): string {
  const [major = '', minor = '', patch = ''] = version.split('.');
  return `${major}${minor.padStart(3, '0')}${patch.padStart(4, '0')}00`;
}

/** The web UI, as far as it tells the server's version. */
export function staticFile({ flags, version }: World, path: string): Reply {
  if (flags.versionIn === 'nowhere') {
    return NOT_FOUND;
  }
  if (path === '/' || path === '/index.htm') {
    const shown =
      flags.versionIn === 'page'
        ? `${version} Rev. ac806cbe0c`
        : '$version_full$';
    return textReply(200, indexPage(shown));
  }
  if (path === `/${SCRIPT}` || path === '/js/urbackup.js') {
    const script = `g.main_nav_pos=5;\ng.current_version=${versionNumber(version)};\n`;
    return textReply(200, script, 'text/javascript');
  }
  return NOT_FOUND;
}
