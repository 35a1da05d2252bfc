// For ad servers that no list of hosts could name in advance. Each pattern must be one that content never has.

/** A subdomain that a company keeps for its ad server. */
export const AD_SUBDOMAIN =
  /^(ad|ads|adapi|adserver|adsrv|adimg|adlog|adtg|adx)\d*\.(?!(co|com|or|ne|net)\.)[^.]+\./;

/** The fixed paths of ad server software. */
export const AD_SERVER_PATH = /\/(RealMedia\/ads|NetInsight|js\.kti|pagead|www\/delivery)\/|\/PelicanC\.dll/;

/** The networks' loaders, for the sites that serve their own copies. */
export const AD_LOADER =
  /\/(gpt|(adsbygoogle|prebid|pubads_impl|show_ads|(naver_)?power_?link)[\w.-]*)\.js\b/;
