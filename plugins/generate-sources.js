// Loading or running this file brings every *.generated.ts up to date.
require('../page-script/build.cjs').buildPageScriptIfStale();
require('./write-about').writeAboutIfStale();
