// A host covers its subdomains. List one only if nothing that a reader wants is served from it.

const KOREAN_NETWORKS = `
  acecounter.com acrosspf.com ad.about.co.kr ad.daum.net ad.kakao.com ad.naver.com ad-mapps.com ad4989.co.kr
  adbinead.com adbrix.io adcr.naver.com adfit.kakao.com adfork.co.kr adinc.co.kr adinc.kr adlooxtracking.com
  admixer.co.kr adnmore.co.kr adop.cc adop.co.kr adpick.co.kr adpies.com adplex.co.kr adpnut.com adpopcorn.com
  adpost.naver.com ads-partners.coupang.com adtive.com aem-kakao-collector.onkakao.net aceplanet.co.kr
  beusable.net bizspring.net cauly.co.kr cauly.net clickmon.co.kr covi.co.kr dable.io dawin.tv
  digitalcamp.co.kr exelbid.com focusm.kr gfp.naver.com ilikeclick.com innorame.com interworksmedia.co.kr
  kaat.daum.net lcs.naver.com linkprice.com logger.co.kr logs-partners.coupang.com mediacategory.com meba.kr
  mezzomedia.co.kr mman.kr mobon.net mobwith.co.kr mobwithad.com momento.dev nasmedia.co.kr netinsight.co.kr
  nsmartad.com onetag.co.kr piclick.kr realclick.co.kr realssp.co.kr searchad-phinf.pstatic.net
  tenping.kr tivan.naver.com adlc-exchange.toast.com cm-exchange.toast.com tpmn.co.kr tpmn.io
  tveta.naver.net veta.naver.com wcs.naver.com wcs.naver.net widerplanet.com zicf.inven.co.kr
`;

const SITE_AD_SERVERS = `
  ad.arca.live ad.bobaedream.co.kr ad.clien.net ad.dcinside.com addc.dcinside.com ad.etoland.co.kr
  ad.humoruniv.com ad.inven.co.kr ad.ppomppu.co.kr ad.ruliweb.com ads.quasarzone.com
`;

const GOOGLE = `
  2mdn.net adsensecustomsearchads.com adservice.google.co.kr adservice.google.com adservice.google.com.au
  adtrafficquality.google admob.com analytics.google.com doubleclick.net fundingchoicesmessages.google.com
  google-analytics.com googleadservices.com googlesyndication.com googletagmanager.com googletagservices.com
  imasdk.googleapis.com syndicatedsearch.goog
`;

const EXCHANGES = `
  1rx.io 33across.com 360yield.com 3lift.com 4dex.io a-mo.net ad-stir.com adform.net adingo.jp adition.com
  adkernel.com admanmedia.com admixer.net adnxs.com adnxs-simple.com adroll.com adsrvr.org adtech.com
  adtelligent.com advertising.com amazon-adsystem.com appier.net applovin.com bidr.io bidswitch.net
  casalemedia.com connectad.io contextweb.com creativecdn.com criteo.com criteo.net e-planning.net emxdgt.com
  gumgum.com i-mobile.co.jp impact-ad.jp indexww.com inmobi.com kargo.com lijit.com loopme.me mathtag.com
  media.net microad.jp microad.net onetag-sys.com openx.net openxcdn.net pangle.io pubmatic.com
  richaudience.com rtbhouse.com rubiconproject.com seedtag.com sharethrough.com smaato.net smartadserver.com
  smilewanted.com socdm.com sonobi.com sovrn.com stackadapt.com triplelift.com turn.com undertone.com
  yieldlab.net yieldmo.com zemanta.com ads.yahoo.com ads.linkedin.com ads-twitter.com
`;

const PUBLISHER_NETWORKS = `
  ad.plus adpushup.com adthrive.com anymind360.com buysellads.com buysellads.net carbonads.com carbonads.net
  ethicalads.io ezodn.com ezoic.net ezojs.com freestar.io fuseplatform.net mediavine.com monetizemore.com
  netpub.media nitropay.com optad360.io playwire.com pub.network publift.com pubfuture.com setupad.net
  snigelweb.com stpd.cloud themoneytizer.com venatusmedia.com vlitag.com waytogrow.com wtg-ads.com
  mgid.com outbrain.com outbrainimg.com popin.cc revcontent.com taboola.com taboolasyndication.com
`;

const VIDEO_ADS = `
  aniview.com avantisvideo.com connatix.com flashtalking.com fwmrm.net innovid.com primis.tech
  serving-sys.com spotxchange.com springserve.com teads.tv tremorhub.com unrulymedia.com vdo.ai vidazoo.com
  vidoomy.com viewdeos.com
`;

const POP_UNDERS = `
  a-ads.com adcash.com adskeeper.com adsterra.com clickadu.com exdynsrv.com exoclick.com hilltopads.net
  juicyads.com magsrv.com onclickads.net popads.net popcash.net propellerads.com realsrv.com
  trafficjunky.net tsyndicate.com
`;

const AD_TRACKING = `
  adsafeprotected.com agkn.com analytics.tiktok.com bat.bing.com bluekai.com crwdcntrl.net demdex.net
  doubleverify.com everesttech.net eyeota.net id5-sync.com liadm.com moatads.com quantserve.com rlcdn.com
  scorecardresearch.com tapad.com
`;

/** These put ads back once they find that the first ones were stopped. */
const AD_RECOVERY = `
  ad-shield.io blockthrough.com btloader.com content-loader.com css-load.com error-report.com html-load.com
  img-load.com
`;

export const AD_HOSTS: readonly string[] = [
  KOREAN_NETWORKS,
  SITE_AD_SERVERS,
  GOOGLE,
  EXCHANGES,
  PUBLISHER_NETWORKS,
  VIDEO_ADS,
  POP_UNDERS,
  AD_TRACKING,
  AD_RECOVERY,
].flatMap((group) => group.trim().split(/\s+/));
