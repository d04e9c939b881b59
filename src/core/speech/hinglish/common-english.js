// General English that is heard in Hindi speech. A word that is also everyday Hindi (बस, पर, कर, सर, मेल) is left out.
export const COMMON_ENGLISH = `
  द:the एंड,ऐंड:and ऑफ:of फॉर:for विद:with फ्रॉम:from टू:to इज:is इट:it दिस:this दैट:that यू:you योर:your माय:my अवर:our वी:we
  बट:but इफ:if ऑन:on अप:up आउट:out डाउन:down ओवर:over अंडर:under अबाउट:about आफ्टर:after बिफोर:before बिकॉज:because नॉट:not नो:no यस:yes
  व्हाट,वॉट:what व्हाई:why हाउ:how व्हेन:when ऑल:all ओनली:only जस्ट:just वेरी:very मोर:more मोस्ट:most नाउ:now अगेन:again ऑलवेज:always नेवर:never
  ऑलरेडी:already एक्चुअली:actually बेसिकली:basically लिटरली:literally ऑब्वियसली:obviously डेफिनेटली:definitely रियली:really ईजिली:easily
  एग्जैक्टली:exactly ऑनेस्टली:honestly जनरली:generally डेली:daily वीकली:weekly मंथली:monthly कैन:can विल:will हैव:have लेट्स:lets
  वन:one थ्री:three फोर:four फाइव:five सिक्स:six सेवन:seven नाइन:nine टेन:ten जीरो:zero हंड्रेड:hundred थाउजेंड:thousand मिलियन:million
  बिलियन:billion परसेंट,पर्सेंट:percent फर्स्ट:first सेकंड,सेकेंड:second थर्ड:third लास्ट:last नेक्स्ट:next हाफ:half डबल:double सिंगल:single नंबर:number
  टाइम:time मिनट:minute डे:day वीक:week वीकेंड:weekend मंथ:month ईयर:year टुडे:today मॉर्निंग:morning इवनिंग:evening नाइट:night डेट:date
  संडे:sunday मंडे:monday ट्यूजडे:tuesday वेडनेसडे:wednesday थर्सडे:thursday फ्राइडे:friday सैटरडे:saturday बर्थडे:birthday हॉलिडे:holiday
  समर:summer विंटर:winter सीजन:season वेदर:weather मानसून:monsoon क्रिसमस:christmas फेस्टिवल:festival
  गुड:good बैड:bad बेस्ट:best बेटर:better ग्रेट:great नाइस:nice सुपर:super अमेजिंग:amazing ऑसम:awesome परफेक्ट:perfect कूल:cool क्यूट:cute
  ब्यूटीफुल:beautiful सिंपल:simple ईजी:easy हार्ड:hard डिफिकल्ट:difficult टफ:tough फास्ट:fast स्लो:slow क्विक:quick न्यू:new ओल्ड:old
  बिग:big स्मॉल:small लार्ज:large लॉन्ग:long हाई:high फुल:full फ्री:free हैप्पी:happy सैड:sad रेडी:ready बिजी:busy फ्रेश:fresh हॉट:hot
  कोल्ड:cold सॉफ्ट:soft स्ट्रॉन्ग:strong स्मार्ट:smart स्मूथ,स्मूद:smooth क्लीन:clean क्लियर:clear डार्क:dark डीप:deep ड्राई:dry सेफ:safe सेम:same
  राइट:right लेफ्ट:left रॉन्ग:wrong ट्रू:true रियल:real फेक:fake फाइनल:final स्पेशल:special नॉर्मल:normal नेचुरल:natural ओरिजिनल:original
  पर्सनल:personal प्रोफेशनल:professional ऑफिशियल:official इंपॉर्टेंट,इंपोर्टेंट:important डिफरेंट:different पॉसिबल:possible अवेलेबल:available
  पॉपुलर:popular फेमस:famous फेवरेट:favourite लेटेस्ट:latest बेसिक:basic एडवांस:advance रेगुलर:regular कॉमन:common यूनिक:unique
  पॉजिटिव:positive नेगेटिव,निगेटिव:negative एक्टिव:active सीरियस:serious फनी:funny बोरिंग:boring एक्साइटेड:excited कंफ्यूज:confuse श्योर:sure
  यूजफुल:useful हेल्पफुल:helpful पावरफुल:powerful सक्सेसफुल:successful कंफर्टेबल:comfortable एक्स्ट्रा:extra टोटल:total मिनिमम:minimum मैक्सिमम:maximum
  मीडियम:medium एवरेज:average लोकल:local ग्लोबल:global नेशनल:national इंटरनेशनल:international पब्लिक:public प्राइवेट:private सेंट्रल:central
  जनरल:general मॉडर्न:modern क्लासिक:classic रॉयल:royal मेडिकल:medical फिजिकल:physical मेंटल:mental इमोशनल:emotional लीगल:legal सिविल:civil
  डायरेक्ट:direct करेक्ट:correct करंट:current प्रॉपर:proper परमानेंट:permanent ऑर्गेनिक:organic इलेक्ट्रिक:electric इलेक्ट्रॉनिक:electronic
  ब्लैक:black व्हाइट,वाइट:white रेड:red ब्लू:blue ग्रीन:green येलो:yellow पिंक:pink ऑरेंज:orange ब्राउन:brown ग्रे:grey गोल्ड:gold गोल्डन:golden सिल्वर:silver
  स्टार्ट:start स्टॉप:stop ओपन:open क्लोज:close यूज:use ट्राई,ट्राय:try चेक:check टेस्ट:test चेंज:change ऐड,एड:add रिमूव:remove सेंड:send
  प्ले:play पॉज:pause वॉच:watch लर्न:learn रीड:read वर्क:work हेल्प:help जॉइन,ज्वाइन:join कनेक्ट:connect कंट्रोल:control मैनेज:manage
  इंप्रूव:improve इंक्रीज:increase डेवलप:develop बिल्ड:build एक्सप्लेन:explain डिस्कस:discuss डिसाइड:decide चूज:choose अप्लाई:apply
  एंजॉय,इंजॉय:enjoy फील:feel लव:love मिस:miss ट्रस्ट:trust बिलीव:believe थिंक:think होप:hope विश:wish केयर:care अवॉइड:avoid इग्नोर:ignore
  सॉल्व:solve फिक्स:fix कंप्लीट:complete फिनिश:finish कंटिन्यू:continue रिपीट:repeat स्किप:skip कैंसिल,कैंसल:cancel कंफर्म:confirm सबमिट:submit
  रजिस्टर:register वेरिफाई:verify एक्सेप्ट:accept रिजेक्ट:reject कंपेयर:compare सजेस्ट:suggest रिकमेंड:recommend रिक्वेस्ट:request इनवाइट:invite
  एडजस्ट:adjust कन्वर्ट:convert ट्रांसफर:transfer जनरेट,जेनरेट:generate लॉन्च:launch रिलीज:release पब्लिश:publish प्रिंट:print स्कैन:scan टाइप:type
  प्रेस:press टच:touch पुश:push मूव:move टर्न:turn ड्राइव:drive वॉक:walk रन:run रनिंग:running जंप:jump डांस:dance ड्रिंक:drink वॉश:wash रिलैक्स:relax
  ब्रेक:break ब्लॉक:block लॉक:lock अनलॉक:unlock लोड:load बूस्ट:boost कवर:cover कैच:catch पिक:pick ड्रॉप:drop होल्ड:hold हैंडल:handle विजिट:visit
  कटिंग:cutting गोइंग:going कमिंग:coming मेक:make गेट:gate टॉक:talk स्पीक:speak राइटिंग:writing राइटर:writer स्टडी:study प्रैक्टिस:practice प्लान:plan प्लानिंग:planning
  अर्न:earn फेल:fail विनर:winner अटैक:attack फाइट:fight अरेस्ट:arrest सप्लाई:supply रिपेयर:repair रिचार्ज:recharge नोटिस:notice
  लाइफ:life वर्ल्ड:world पीपल:people पर्सन:person मैन:man वुमन:woman गर्ल:girl बॉय:boy बेबी:baby किड:kid फैमिली:family मदर:mother फादर:father
  ब्रदर:brother सिस्टर:sister वाइफ:wife हस्बैंड:husband अंकल:uncle आंटी:aunty मम्मी:mummy मैडम:madam मिस्टर:mister कपल:couple पार्टनर:partner
  गर्लफ्रेंड:girlfriend बॉयफ्रेंड:boyfriend रिलेशनशिप:relationship मैरिज:marriage वेडिंग:wedding पार्टी:party गिफ्ट:gift सरप्राइज:surprise गेस्ट:guest
  डॉक्टर:doctor नर्स:nurse टीचर:teacher स्टूडेंट:student इंजीनियर:engineer मैनेजर:manager ऑफिसर:officer डायरेक्टर:director एक्टर:actor
  एक्ट्रेस:actress सिंगर:singer आर्टिस्ट:artist मॉडल:model हीरो:hero प्रोफेसर:professor प्रिंसिपल:principal कैप्टन:captain कोच:coach लीडर:leader बॉस:boss
  एक्सपर्ट:expert बिगिनर:beginner मेंबर:member एजेंट:agent इंस्पेक्टर:inspector कमिश्नर:commissioner कलेक्टर:collector जज:judge पायलट:pilot
  प्रेसिडेंट:president मिनिस्टर:minister सेक्रेटरी:secretary चेयरमैन:chairman चीफ:chief सीनियर:senior जूनियर:junior स्टाफ:staff टीम:team ग्रुप:group
  पुलिस:police आर्मी:army नेवी:navy फोर्स:force कोर्ट:court जेल:jail क्राइम:crime केस:case लॉ:law गवर्नमेंट:government कांग्रेस:congress इलेक्शन:election
  वोट:vote पॉलिसी:policy स्कीम:scheme कमेटी:committee कमीशन:commission काउंसिल:council यूनियन:union सोसाइटी,सोसायटी:society एजेंसी:agency
  एसोसिएशन:association डिपार्टमेंट:department इंडस्ट्री:industry फैक्ट्री:factory सेक्टर:sector लिमिटेड:limited कॉर्पोरेट:corporate इकोनॉमी:economy
  स्कूल:school कॉलेज:college यूनिवर्सिटी:university इंस्टीट्यूट:institute एकेडमी:academy क्लास:class एग्जाम:exam रिजल्ट:result मार्क:mark डिग्री:degree
  एडमिशन:admission एजुकेशन:education सब्जेक्ट:subject चैप्टर:chapter सिलेबस:syllabus क्वेश्चन:question आंसर:answer नॉलेज:knowledge लाइब्रेरी:library
  साइंस:science मैथ:math फिजिक्स:physics केमिस्ट्री:chemistry हिस्ट्री:history इंग्लिश:english लैंग्वेज:language रिसर्च:research थ्योरी:theory
  बुक:book पेपर:paper पेन:pen पेंसिल:pencil नोट:note लेटर:letter वर्ड:word लाइन:line लिस्ट:list फॉर्म:form रिपोर्ट:report आर्टिकल:article न्यूज:news
  मैगजीन:magazine डॉक्यूमेंट:document सर्टिफिकेट:certificate लाइसेंस:license डायरी:diary कैलेंडर:calendar शेड्यूल:schedule फीस:fees बिल:bill डॉलर:dollar
  होम:home हाउस:house रूम:room बेडरूम:bedroom बाथरूम:bathroom टॉयलेट:toilet फ्लैट:flat फ्लोर:floor वॉल:wall गार्डन:garden टेबल:table
  चेयर:chair बेड:bed बॉक्स:box बॉटल:bottle ग्लास:glass कप:cup प्लेट:plate पैक:pack पैकेट:packet पैकेज:package मशीन:machine इंजन:engine मोटर:motor
  कार:car बाइक:bike साइकिल:cycle ट्रेन:train ट्रक:truck टैक्सी:taxi ऑटो:auto मेट्रो:metro रेलवे:railway स्टेशन:station रोड:road हाईवे:highway
  स्ट्रीट:street ट्रैफिक:traffic ब्रिज:bridge पार्क:park मॉल:mall शॉप:shop स्टोर:store सिटी:city टाउन:town कॉलोनी:colony एरिया:area जोन:zone
  स्टेट:state कंट्री:country प्लेस:place सेंटर:center हॉस्पिटल:hospital क्लिनिक:clinic चर्च:church क्लब:club हॉल:hall होस्टल,हॉस्टल:hostel टावर:tower
  म्यूजियम:museum थिएटर,थियेटर:theatre सिनेमा:cinema स्टेडियम:stadium कैंप:camp कैंपस:campus प्रॉपर्टी:property एड्रेस:address मैप:map बॉर्डर:border
  नॉर्थ:north साउथ:south ईस्ट:east वेस्ट:west इंडिया:india इंडियन:indian अमेरिका:america अमेरिकन:american कनाडा:canada लंदन:london यूरोप:europe
  इंग्लैंड:england ऑस्ट्रेलिया:australia अफ्रीका:africa एशिया:asia फ्रांस:france फ्रेंच:french जर्मनी:germany जर्मन:german चाइना:china ब्रिटिश:british
  सिंगापुर:singapore न्यूयॉर्क:newyork बॉलीवुड:bollywood हॉलीवुड:hollywood फिल्म:film मूवी:movie शो:show सीन:scene ड्रामा:drama कॉमेडी:comedy
  एक्शन:action ट्रेलर:trailer सीरियल:serial कार्टून:cartoon कैरेक्टर:character रोल:role स्टार:star सेलिब्रिटी:celebrity अवॉर्ड:award एल्बम:album
  रेडियो:radio टेलीविजन:television स्टेज:stage इवेंट:event आर्ट:art कल्चर:culture पेंट:paint बैंड:band गिटार:guitar डायलॉग:dialogue जोक:joke
  क्रिकेट:cricket फुटबॉल:football हॉकी:hockey टेनिस:tennis मैच:match बॉल:ball बैट:bat विकेट:wicket स्कोर:score स्पोर्ट:sport लीग:league रेस:race
  टूर्नामेंट:tournament चैंपियन:champion ट्रॉफी:trophy मेडल:medal ओलंपिक:olympic राउंड:round ग्राउंड:ground फील्ड:field ट्रैक:track रैंक:rank
  वाटर:water एयर:air फायर:fire गैस:gas पेट्रोल:petrol डीजल:diesel आइस:ice मिल्क:milk राइस:rice फ्रूट:fruit सूप:soup पाउडर:powder वाइन:wine बीयर:beer
  नेचर:nature स्पेस:space स्काई:sky मून:moon सोलर:solar रिवर:river लेक:lake वैली:valley फॉरेस्ट:forest ट्री:tree प्लांट:plant
  फ्लावर:flower डॉग:dog कैट:cat टाइगर:tiger एनिमल:animal स्टील:steel मेटल:metal आयरन:iron प्लास्टिक:plastic कॉटन:cotton सिल्क:silk डायमंड:diamond
  कार्बन:carbon ऑक्सीजन:oxygen हाइड्रोजन:hydrogen कैल्शियम:calcium एसिड:acid केमिकल:chemical फाइबर:fiber मटेरियल,मटीरियल:material
  हार्ट:heart ब्रेन:brain माइंड:mind ब्लड:blood हेड:head हैंड:hand लिवर:liver किडनी:kidney कैंसर:cancer वायरस:virus कोरोना:corona कोविड:covid
  डायबिटीज:diabetes इंफेक्शन:infection एलर्जी:allergy सर्जरी:surgery थेरेपी:therapy मेडिसिन:medicine वैक्सीन:vaccine हार्मोन:hormone बैक्टीरिया:bacteria
  डिप्रेशन:depression टेंशन:tension प्रेशर:pressure मूड:mood इमोशन:emotion स्माइल:smile ड्रीम:dream वाइब:vibe पैशन:passion टैलेंट:talent
  प्रॉब्लम:problem सॉल्यूशन,सोल्यूशन:solution इश्यू,इशू:issue मिस्टेक:mistake रीजन:reason एग्जांपल:example फैक्ट:fact सीक्रेट:secret डाउट:doubt
  पॉइंट,प्वाइंट:point पार्ट:part लेवल:level साइड:side टॉप:top बैक:back फ्रंट:front मिडिल:middle कॉर्नर:corner साइज:size शेप:shape सर्कल:circle
  स्पीड:speed पावर:power हाइट:height मीटर:meter किलोमीटर:kilometer लीटर:litre इंच:inch यूनिट:unit लेयर:layer पैटर्न:pattern
  प्रोसेस:process मेथड:method रूल:rule फॉर्मूला:formula कॉन्सेप्ट:concept लॉजिक:logic बेस:base सोर्स:source वैल्यू:value रेट:rate कॉस्ट:cost रेंज:range
  लिमिट:limit बैलेंस:balance अमाउंट:amount बोनस:bonus बेनिफिट:benefit गारंटी:guarantee वारंटी:warranty डिमांड:demand चांस:chance चॉइस:choice
  डिसीजन:decision विजन:vision मिशन:mission सेशन:session सेक्शन:section कैटेगरी:category आइटम:item डिटेल:detail इंफॉर्मेशन,इनफॉरमेशन:information
  एक्सपीरियंस:experience परफॉर्मेंस:performance डिफरेंस:difference फ्यूचर:future प्रेजेंट:present मोमेंट:moment सिचुएशन:situation कंडीशन:condition
  पोजीशन:position स्टेटस:status कॉम्पिटिशन:competition कम्युनिकेशन:communication पर्सनैलिटी,पर्सनालिटी:personality एक्टिविटी:activity अटेंशन:attention
  रिस्पॉन्स:response कॉन्टैक्ट:contact कॉन्ट्रैक्ट:contract कनेक्शन:connection फंक्शन:function ऑपरेशन:operation प्रोडक्शन:production एक्सेस:access
  एंट्री:entry एरर:error अलर्ट:alert इमरजेंसी:emergency एक्सीडेंट:accident सेफ्टी:safety फ्रॉड:fraud स्कैम:scam एडवाइस:advice गाइड:guide सेंस:sense
  मैजिक:magic थीम:theme टोन:tone टास्क:task ड्यूटी:duty सीट:seat बोर्ड:board पैनल:panel स्विच:switch वायर:wire पाइप:pipe पंप:pump रिमोट:remote
  किंग:king क्वीन:queen मास्टर:master गॉड:god वॉर:war साइन:sign नेम:name थिंग:thing समथिंग:something एवरीथिंग:everything सेल्फ:self प्लस:plus माइनस:minus
  मेन:main ऑनेस्ट:honest फाइन:fine फाइनली:finally क्रेजी:crazy लकी:lucky लेजी:lazy हैवी,हेवी:heavy लाउड:loud ब्राइट:bright टाइट:tight प्योर:pure रिच:rich स्वीट:sweet
  यंग:young अर्ली:early सून:soon मेबी:maybe ऑल्सो:also एनीवे:anyway ऑलमोस्ट:almost ओवरऑल:overall टुगेदर:together बिहाइंड:behind विदाउट:without
  वेल:well टुमॉरो:tomorrow सिंपली:simply प्रोबेबली:probably एब्सोल्यूटली:absolutely ऑटोमैटिकली:automatically इंस्टेंट:instant
  इफेक्टिव:effective अट्रैक्टिव:attractive कॉन्फिडेंट:confident नर्वस:nervous एक्साइटिंग:exciting प्रैक्टिकल:practical स्पेसिफिक:specific रैंडम:random
  मल्टीपल:multiple सिमिलर:similar रिलेटेड:related स्टैंडर्ड:standard अल्टीमेट:ultimate आर्टिफिशियल:artificial इंटेलिजेंस:intelligence
  अंडरस्टैंड:understand रिमेंबर:remember इमेजिन:imagine रियलाइज:realize एक्सपेक्ट:expect अचीव:achieve मेंटेन:maintain प्रोवाइड:provide अलाउ:allow
  इनेबल:enable डिसेबल:disable एक्टिवेट:activate कस्टमाइज:customize एंटर:enter ड्रैग:drag रिप्लेस:replace रिड्यूस:reduce प्रोटेक्ट:protect
  रिकवर:recover प्रिपेयर:prepare सेलिब्रेट:celebrate इंप्रेस:impress अट्रैक्ट:attract रिएक्ट:react एग्री:agree प्रॉमिस:promise
  स्ट्रगल:struggle एफर्ट:effort पेशेंस:patience प्रोग्रेस:progress इंपैक्ट:impact फेलियर:failure अपॉर्चुनिटी:opportunity प्रायोरिटी:priority
  रियलिटी:reality रिस्पेक्ट:respect एटीट्यूड:attitude एंग्जायटी:anxiety फ्रीडम:freedom फन:fun एडवेंचर:adventure वेकेशन:vacation रिजॉर्ट:resort
  स्ट्रक्चर:structure एलिमेंट:element फैक्टर:factor ऑब्जेक्ट:object क्वांटिटी:quantity वैरायटी:variety कॉम्बिनेशन:combination कंपैरिजन:comparison
  इंट्रोडक्शन:introduction कन्वर्सेशन:conversation प्रेजेंटेशन:presentation सजेशन:suggestion कन्फ्यूजन:confusion परमिशन:permission डायरेक्शन:direction
  जनरेशन:generation एनवायरनमेंट:environment टेंपरेचर:temperature डिस्टेंस:distance रेफरेंस:reference डेडलाइन:deadline रिसोर्स:resource एक्सपेरिमेंट:experiment
`
