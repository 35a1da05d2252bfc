// A host covers its subdomains. List one only if nothing that a reader wants is served from it.

const KOREAN_NETWORKS = `
  acecounter.com aceplanet.co.kr acrosspf.com ad-mapps.com ad-plus.kr ad4989.co.kr adbc.io adbinead.com
  adbrix.io adcr.naver.com addc.dcinside.com adfit.kakao.com adfork.co.kr adinc.co.kr adinc.kr adknowva.com
  adlc-exchange.toast.com adlooxtracking.com admaru.com admixer.co.kr adnmore.co.kr adop.cc adop.co.kr
  adpick.co.kr adpies.com adplex.co.kr adpnut.com adpopcorn.com adpost.naver.com ads-partners.coupang.com
  adteip.net adtive.com aem-kakao-collector.onkakao.net beusable.net bizspring.net buzzvil.com cauly.co.kr
  cauly.net clickmon.co.kr cm-exchange.toast.com contentsfeed.com covi.co.kr cyad1.nate.com dable.io dawin.tv
  digitalcamp.co.kr exelbid.com focusm.kr gfp.naver.com ilikeclick.com innorame.com interworksmedia.co.kr
  kaat.daum.net lcs.naver.com linkprice.com logger.co.kr logs-partners.coupang.com meba.kr mediacategory.com
  mezzomedia.co.kr mman.kr mmnneo.com mobon.net mobwith.co.kr mobwithad.com momento.dev nasmedia.co.kr
  nefing.com netinsight.co.kr nhnace.com nsmartad.com onetag.co.kr piclick.kr realclick.co.kr realssp.co.kr
  searchad-phinf.pstatic.net tenping.kr tivan.naver.com tnkad.net tpmn.co.kr tpmn.io tveta.naver.net
  veta.naver.com wcs.naver.com wcs.naver.net widerplanet.com zicf.inven.co.kr
`;

const GOOGLE = `
  2mdn.net admob.com adsensecustomsearchads.com adservice.google.co.kr adservice.google.com
  adservice.google.com.au adtrafficquality.google analytics.google.com doubleclick.net
  fundingchoicesmessages.google.com google-analytics.com googleadservices.com googlesyndication.com
  googletagmanager.com googletagservices.com imasdk.googleapis.com syndicatedsearch.goog
`;

const EXCHANGES = `
  1rx.io 33across.com 360yield.com 3lift.com 4dex.io a-mo.net ad-stir.com adform.net adhese.com adingo.jp
  adition.com adkernel.com admanmedia.com admixer.net adnxs-simple.com adnxs.com adotmob.com adroll.com
  ads-twitter.com adsrvr.org adtech.com adtelligent.com advertising.com adyoulike.com amazon-adsystem.com
  appier.net applovin.com aralego.com bidr.io bidswitch.net bidtheatre.com casalemedia.com connectad.io
  contextweb.com creativecdn.com criteo.com criteo.net deepintent.com e-planning.net emxdgt.com fout.jp
  genieesspv.jp gssprt.jp gumgum.com i-mobile.co.jp impact-ad.jp improvedigital.com indexww.com inmobi.com
  innity.com innity.net kargo.com lijit.com loopme.me mathtag.com media.net microad.jp microad.net
  minutemedia-prebid.com moloco.com nextmillmedia.com ogury.com omnitagjs.com onetag-sys.com openx.net
  openxcdn.net pangle.io presage.io pubmatic.com richaudience.com rtbhouse.com rtbsystem.com
  rubiconproject.com seedtag.com servenobid.com sharethrough.com simpli.fi sitescout.com smaato.net
  smartadserver.com smilewanted.com socdm.com sonobi.com sovrn.com stackadapt.com triplelift.com turn.com
  ucfunnel.com undertone.com unityads.unity3d.com vungle.com yellowblue.io yieldlab.net yieldmo.com
  zemanta.com
`;

const PUBLISHER_NETWORKS = `
  ad-delivery.net ad.plus adnuntius.delivery adpone.com adpushup.com adthrive.com aerserv.com anymind360.com
  buysellads.com buysellads.net carbonads.com carbonads.net clickiocdn.com ethicalads.io ezodn.com ezoic.net
  ezojs.com freestar.io fuseplatform.net intergient.com mediavine.com mgid.com monetizemore.com netpub.media
  nitropay.com optad360.com optad360.io optad360.net outbrain.com outbrainimg.com playwire.com popin.cc
  pub.network pubfuture.com pubguru.net publift.com revcontent.com setupad.net snigelweb.com stpd.cloud
  taboola.com taboolasyndication.com themoneytizer.com valueimpression.com venatusmedia.com vlitag.com
  waytogrow.com wtg-ads.com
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

/** These record what a reader does on the page. */
const SESSION_RECORDERS = `
  clarity.ms fullstory.com hotjar.com mouseflow.com pagesense.io
`;

/** These put ads back once they find that the first ones were stopped. */
const AD_RECOVERY = `
  ad-shield.io blockthrough.com btloader.com content-loader.com css-load.com error-report.com html-load.com
  img-load.com
`;

export const AD_HOSTS: readonly string[] = [
  KOREAN_NETWORKS,
  GOOGLE,
  EXCHANGES,
  PUBLISHER_NETWORKS,
  VIDEO_ADS,
  POP_UNDERS,
  AD_TRACKING,
  SESSION_RECORDERS,
  AD_RECOVERY,
].flatMap((group) => group.trim().split(/\s+/));
