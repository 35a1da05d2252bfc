/** Ads on hosts that also serve what readers want: a host, subdomains included, and how the paths begin. */
export const AD_PATHS: Record<string, string[]> = {
  'coupangcdn.com': ['/image/affiliate/banner/', '/image/affiliate/widget/'],
  'daumcdn.net': ['/kas/', '/adfit/', '/b2/creative/'],
  'kakaocdn.net': ['/kas/', '/adfit/'],
  'nate.com': ['/shopbox/'],
  'pstatic.net': ['/adimg3.search/', '/tveta/', '/melona/'],
  'facebook.com': ['/tr/', '/tr?'],
  'connect.facebook.net': ['/en_US/fbevents.js', '/signals/'],
  'google.com': ['/adsense/', '/ads/', '/pagead/', '/afs/'],
  'google.co.kr': ['/ads/', '/pagead/'],

  'bobaedream.co.kr': ['/banner/', '/partner/special/', '/adsmov/'],
  'dealbada.com': ['/data/banner/'],
  'dcinside.com': ['/ad/', '/_js/ad.js'],
  'dogdrip.net': ['/modules/dnad/'],
  'etoland.co.kr': ['/data/banner/'],
  'humoruniv.com': ['/js/adpost', '/images/adpost/', '/banner/'],
  'inven.co.kr': ['/common/lib/js/zicf.js', '/common/lib/style/ad.css'],
  'ppomppu.co.kr': ['/js/wtg_ads.js', '/js/google_ad.js', '/banner/'],
  'quasarzone.co.kr': ['/banner/'],
  'quasarzone.com': ['/banner/'],
  'ruliweb.com': ['/assets/js/d/ad.js', '/view/view.js'],
};
