// English that creators use about their work, their tools and their platforms, as Hindi transcripts spell it.
export const CREATOR_WORDS = `
  वीडियो,विडिओ,वीडिओ:video ऑडियो:audio रील:reel एडिट:edit एडिटर:editor सब्सक्राइब,सबस्क्राइब,सब्स्क्राइब:subscribe चैनल:channel लाइक:like शेयर:share
  कमेंट,कॉमेंट:comment फॉलो:follow फॉलोअर,फॉलोवर:follower अनफॉलो:unfollow पोस्ट:post स्टोरी:story कंटेंट,कॉन्टेंट:content क्रिएटर:creator
  क्रिएट:create क्रिएटिव:creative इंस्टाग्राम:instagram इंस्टा:insta यूट्यूब:youtube फेसबुक:facebook व्हाट्सएप,व्हाट्सऐप,वॉट्सऐप,व्हाट्सअप:whatsapp
  ट्विटर:twitter गूगल:google टेलीग्राम:telegram स्नैपचैट:snapchat टिकटॉक:tiktok लिंक्डइन:linkedin अमेजन,अमेजॉन:amazon फ्लिपकार्ट:flipkart
  नेटफ्लिक्स:netflix आईफोन:iphone एंड्रॉइड,एंड्रॉयड:android एप्पल,ऐपल,एपल:apple सैमसंग:samsung कैनवा:canva कैपकट:capcut जीमेल:gmail
  पेटीएम:paytm चैटजीपीटी:chatgpt माइक्रोसॉफ्ट:microsoft फोटोशॉप:photoshop विंडो:window एक्सेल:excel व्लॉग:vlog ब्लॉग:blog व्लॉगर:vlogger ब्लॉगर:blogger
  व्लॉगिंग:vlogging ब्लॉगिंग:blogging वायरल:viral ट्रेंड:trend हैशटैग:hashtag टैग:tag कैप्शन:caption थंबनेल:thumbnail टाइटल:title सबटाइटल:subtitle
  डिस्क्रिप्शन:description लिंक:link बायो:bio प्रोफाइल:profile पेज:page फीड:feed व्यू:view व्यूअर:viewer रीच:reach ऑडियंस:audience
  एंगेजमेंट,इंगेजमेंट:engagement एल्गोरिदम,एल्गोरिथम,एल्गोरिथ्म:algorithm इन्फ्लुएंसर,इनफ्लुएंसर:influencer ब्रांड,ब्रैंड:brand स्पॉन्सर:sponsor कोलैब:collab
  कोलैबोरेशन:collaboration प्रमोशन:promotion प्रमोट:promote मोनेटाइज:monetize मोनेटाइजेशन:monetization एनालिटिक्स:analytics इनसाइट:insight
  नोटिफिकेशन:notification बेल:bell आइकन,आइकॉन:icon बटन:button क्लिक:click टैप:tap स्वाइप:swipe स्क्रॉल:scroll सेव:save अपलोड:upload
  डाउनलोड:download इंस्टॉल:install अपडेट:update अपग्रेड:upgrade डिलीट:delete सर्च:search सेलेक्ट,सिलेक्ट:select कॉपी:copy पेस्ट:paste
  कैमरा:camera कैमरे:camere फोटो:photo फोटोग्राफी:photography फोटोग्राफर:photographer पिक्चर:picture इमेज:image सेल्फी:selfie लेंस:lens
  फोकस:focus जूम:zoom फ्रेम:frame एंगल:angle शॉट:shot शॉर्ट:short शूट:shoot रिकॉर्ड:record माइक:mic माइक्रोफोन:microphone ट्राइपॉड:tripod
  लाइट:light रिंग:ring स्टूडियो:studio सेटअप:setup बैकग्राउंड:background फिल्टर:filter इफेक्ट:effect ट्रांजिशन:transition टेम्पलेट,टेम्प्लेट:template
  प्रीसेट:preset क्लिप:clip क्रॉप:crop ट्रिम:trim टाइमलाइन:timeline एक्सपोर्ट:export इंपोर्ट:import स्क्रिप्ट:script हुक:hook इंट्रो:intro
  म्यूजिक:music सॉन्ग:song साउंड:sound वॉइस,वॉयस:voice वॉइसओवर,वॉयसओवर:voiceover वॉल्यूम:volume नॉइज:noise क्वालिटी:quality
  रेजोल्यूशन,रिजॉल्यूशन:resolution ब्राइटनेस:brightness कलर:colour टेक्स्ट:text फॉन्ट:font स्टिकर:sticker इमोजी:emoji मीम:meme एनिमेशन:animation
  ग्राफिक:graphic डिजाइन:design लाइव:live स्ट्रीम:stream पॉडकास्ट:podcast एपिसोड:episode सीरीज:series प्लेलिस्ट:playlist ट्यूटोरियल:tutorial
  रिव्यू:review अनबॉक्सिंग:unboxing रिएक्शन:reaction चैलेंज:challenge गिवअवे:giveaway टिप:tip ट्रिक:trick हैक:hack स्टेप:step टॉपिक:topic
  आइडिया,आईडिया:idea फोन:phone स्मार्टफोन:smartphone मोबाइल:mobile लैपटॉप:laptop कंप्यूटर:computer टैबलेट,टेबलेट:tablet स्क्रीन:screen
  स्क्रीनशॉट:screenshot डिस्प्ले:display बैटरी:battery चार्ज:charge प्रोसेसर:processor स्टोरेज:storage मेमोरी:memory रैम:ram स्पीकर:speaker
  हेडफोन:headphone ईयरफोन:earphone ब्लूटूथ:bluetooth वाईफाई:wifi इंटरनेट:internet नेटवर्क:network डेटा,डाटा:data ऑनलाइन:online ऑफलाइन:offline
  ऐप,एप:app एप्लीकेशन,ऐप्लिकेशन:application सॉफ्टवेयर:software हार्डवेयर:hardware वेबसाइट:website साइट:site वेब:web ब्राउजर:browser सर्वर:server
  टूल:tool फीचर:feature ऑप्शन:option सेटिंग:setting मोड:mode मेन्यू,मेनू:menu वर्जन:version फाइल:file फोल्डर:folder गैलरी:gallery
  अकाउंट,एकाउंट:account पासवर्ड:password लॉगिन:login यूजर:user ईमेल:email मैसेज,मेसेज:message चैट:chat कॉल:call रिप्लाई:reply कोड:code
  प्रोग्राम:program प्रोग्रामिंग:programming डिजिटल:digital टेक:tech टेक्नोलॉजी:technology टेक्निक:technique टेक्निकल:technical डिवाइस:device
  गैजेट:gadget कीबोर्ड:keyboard कीवर्ड:keyword माउस:mouse केबल:cable सिम:sim सिग्नल:signal सिस्टम:system प्लेटफॉर्म:platform सोशल:social
  मीडिया:media गेम:game प्रो:pro प्रीमियम:premium सब्सक्रिप्शन:subscription प्राइवेसी:privacy सिक्योरिटी:security ऑटोमैटिक,ऑटोमेटिक:automatic
  अलार्म:alarm टाइमर:timer रिमाइंडर:reminder ड्राफ्ट:draft हाइलाइट:highlight एक्सप्लोर:explore मेंशन:mention कम्युनिटी:community टीवी:TV एआई:AI आईडी:ID
  गाइज,गाइस,गायज:guys हेलो,हैलो:hello हाय:hi बाय:bye वेलकम:welcome थैंक:thank थैंक्यू:thankyou प्लीज:please सॉरी:sorry ओके:ok वाओ,वाउ:wow
  फ्रेंड:friend एवरीवन:everyone ब्रो:bro सपोर्ट:support फीडबैक:feedback फैन:fan
  बिजनेस,बिजनस:business मार्केट:market स्टार्टअप:startup कंपनी:company प्रोडक्ट:product सर्विस:service कस्टमर:customer क्लाइंट:client
  सेल:sale ऑफर:offer डिस्काउंट:discount प्राइस:price बजट:budget ऑर्डर:order डिलीवरी:delivery पेमेंट:payment कैश:cash कैशबैक:cashback
  कूपन:coupon डील:deal मनी:money इनकम:income सैलरी:salary प्रॉफिट:profit लॉस:loss टैक्स:tax लोन:loan बैंक:bank क्रेडिट:credit डेबिट:debit
  कार्ड:card इन्वेस्ट,इनवेस्ट:invest इन्वेस्टमेंट:investment इन्वेस्टर:investor स्टॉक:stock म्यूचुअल:mutual फंड:fund ट्रेड:trade रिटर्न:return रिस्क:risk
  इंश्योरेंस:insurance फाइनेंस:finance फाइनेंशियल:financial इंटरेस्ट:interest ग्रोथ:growth ग्रो:grow स्ट्रेटजी,स्ट्रैटेजी,स्ट्रेटेजी:strategy टारगेट:target
  फ्रीलांस:freelance करियर,कैरियर:career जॉब:job इंटरव्यू:interview स्किल:skill कोर्स:course प्रोजेक्ट:project ऑफिस:office मीटिंग:meeting
  फिटनेस:fitness जिम:gym वर्कआउट:workout एक्सरसाइज:exercise डाइट:diet प्रोटीन:protein कैलोरी:calorie विटामिन:vitamin वेट:weight फैट:fat
  मसल:muscle बॉडी:body हेल्थ:health हेल्दी:healthy मेडिटेशन:meditation स्ट्रेस:stress एनर्जी:energy रूटीन:routine लाइफस्टाइल:lifestyle
  मोटिवेशन:motivation माइंडसेट:mindset कॉन्फिडेंस:confidence कंसिस्टेंसी:consistency सक्सेस:success हैबिट:habit
  स्किन:skin स्किनकेयर:skincare मेकअप:makeup ब्यूटी:beauty हेयर:hair फेस:face क्रीम:cream सीरम:serum शैम्पू:shampoo सनस्क्रीन:sunscreen
  मॉइस्चराइजर:moisturizer लिपस्टिक:lipstick फाउंडेशन:foundation ग्लो:glow फैशन:fashion स्टाइल:style आउटफिट:outfit ड्रेस:dress लुक:look
  शर्ट:shirt टीशर्ट:tshirt जींस:jeans जैकेट:jacket शूज:shoes बैग:bag शॉपिंग:shopping कलेक्शन:collection
  रेसिपी:recipe किचन:kitchen फूड:food टेस्टी:tasty ब्रेकफास्ट:breakfast लंच:lunch डिनर:dinner स्नैक:snack कॉफी:coffee जूस:juice केक:cake
  चॉकलेट:chocolate पिज्जा:pizza बर्गर:burger सैंडविच:sandwich चिकन:chicken बटर:butter ब्रेड:bread सॉस:sauce ऑयल,ऑइल:oil शुगर:sugar मिक्स:mix
  फ्राई:fry कुक:cook ओवन:oven फ्रिज:fridge आइसक्रीम:icecream फ्लेवर:flavour रेस्टोरेंट,रेस्टोरेन्ट:restaurant कैफे:cafe डिश:dish स्पाइसी:spicy
  ट्रैवल,ट्रेवल:travel ट्रिप:trip टूर:tour होटल:hotel फ्लाइट:flight टिकट:ticket एयरपोर्ट:airport लोकेशन:location जर्नी:journey वीजा:visa पासपोर्ट:passport
  कट:cut ब्लर:blur स्टेबल:stable रीसेट,रिसेट:reset वेबिनार:webinar हेडलाइन:headline इम्प्रेशन:impression रिटेंशन:retention ऑप्टिमाइज:optimize
  कंसिस्टेंट:consistent डिसिप्लिन:discipline प्रोडक्टिविटी:productivity प्रोडक्टिव:productive गोल्स:goals ओपिनियन:opinion वर्थ:worth
  एक्सपेंसिव:expensive अफोर्डेबल:affordable क्रिस्पी:crispy ऑयली:oily हाइड्रेट:hydrate पिंपल:pimple एक्ने:acne टोनर:toner क्लींजर:cleanser
  कंडीशनर:conditioner परफ्यूम:perfume मास्क:mask स्क्रब:scrub शेड:shade टेक्सचर,टेक्स्चर:texture इंग्रीडिएंट,इनग्रेडिएंट:ingredient वेज:veg स्मूदी:smoothie
  पास्ता:pasta नूडल:noodle मैगी:maggi बिस्किट:biscuit ग्रेवी:gravy कार्डियो:cardio सप्लीमेंट:supplement ट्रेनर:trainer स्ट्रेंथ:strength
  पोर्ट्रेट:portrait लैंडस्केप:landscape वर्टिकल:vertical हॉरिजॉन्टल:horizontal सिनेमैटिक:cinematic मोशन:motion एक्सपोजर:exposure शटर:shutter
  कंट्रास्ट:contrast सैचुरेशन:saturation शैडो:shadow शार्प:sharp फ्लैश:flash गिंबल:gimbal ड्रोन:drone सेंसर:sensor पिक्सल,पिक्सेल:pixel
  मेगापिक्सल:megapixel वाइड:wide अल्ट्रा:ultra मैनुअल:manual फुटेज:footage रेशियो:ratio फॉर्मेट:format लेआउट:layout बैनर:banner
  पोस्टर:poster ओवरले:overlay स्प्लिट:split मर्ज:merge रेंडर:render प्रीव्यू:preview सिंक:sync बीट:beat लूप:loop रीमिक्स:remix म्यूट:mute
  कॉपीराइट:copyright वॉटरमार्क:watermark डैशबोर्ड:dashboard कैरोसेल:carousel पिन:pin ट्वीट:tweet इनबॉक्स:inbox हेटर:hater ट्रोल:troll
  प्रैंक:prank रोस्ट:roast एंटरटेनमेंट:entertainment रिलेटेबल:relatable एंगेज:engage इंस्पायर:inspire इंस्पिरेशन:inspiration मोटिवेट:motivate
  एफिलिएट:affiliate रेवेन्यू:revenue कैंपेन:campaign पेड:paid ट्रायल:trial डेमो:demo मेंटर:mentor वर्कशॉप:workshop इंटर्नशिप:internship
  पोर्टफोलियो:portfolio रिज्यूमे:resume प्रॉम्प्ट:prompt डेवलपर:developer क्लाउड:cloud बैकअप:backup वॉलेट:wallet क्रिप्टो:crypto बिटकॉइन:bitcoin
  डिपॉजिट:deposit इक्विटी:equity पैसिव:passive वेल्थ:wealth रिफंड:refund रिवीजन:revision रिटायरमेंट:retirement रेंट:rent कार्ट:cart कॉम्बो:combo लग्जरी:luxury
  वनप्लस:oneplus रेडमी:redmi स्पॉटिफाई:spotify जोमैटो:zomato स्विगी:swiggy मिंत्रा:myntra क्रोम:chrome एडोब:adobe इनशॉट:inshot
`
