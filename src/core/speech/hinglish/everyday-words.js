// Hindi words whose usual typed spelling is not the one that the rules give.
export const EVERYDAY_WORDS = `
  मैं:main में:mein मैंने,मैने:maine हमें:hamein हम:hum हमने:humne हमसे:humse हमको:humko तुम्हें:tumhe उन्हें:unhe इन्हें:inhe जिन्हें:jinhe
  उन्होंने:unhone इन्होंने:inhone जिन्होंने:jinhone यह:yeh वह:woh वो:wo वे:ve न:na व:va नहीं,नही:nahi हूं,हू:hoon हां:haan
  क्यों:kyun क्योंकि,क्यूंकि:kyunki यहां:yahan वहां:wahan वहीं:wahin वही:wahi कहां:kahan जहां:jahan कुछ:kuch फिर:phir
  पहले:pehle पहला:pehla पहली:pehli ज्यादा:zyada ज्यादातर:zyadatar बहुत:bahut बहन:behen बहनों:behno
  कह:keh कहना:kehna कहने:kehne कहता:kehta कहते:kehte कहती:kehti रह:reh रहना:rehna रहने:rehne रहता:rehta रहते:rehte रहती:rehti
  पहन:pehen पहनना:pehenna पहनने:pehenne पहचान:pehchan शहर:shehar महंगा:mehnga महंगी:mehngi महंगे:mehnge महसूस:mehsoos
  अच्छा:accha अच्छी:acchi अच्छे:acche बच्चा:baccha बच्चे:bacche बच्ची:bacchi बच्चों:bacchon छोटा:chota छोटी:choti छोटे:chote
  पूछ:pooch पूछा:pucha पूछो:pucho पूछना:puchna पूछते:puchte पीछे:peeche पिछले:pichle पिछला:pichla पिछली:pichli छुट्टी:chutti छह,छः:chhe
  नीचे:neeche सीधा:seedha सीधे:seedhe सीधी:seedhi धीरे:dheere मीठा:meetha मीठी:meethi तीसरा:teesra तीसरी:teesri तीसरे:teesre तीनों:teeno
  सीखना:seekhna सीखने:seekhne सीखा:seekha सीखो:seekho सीखें:seekhein सीखेंगे:seekhenge सीखते:seekhte पीना:peena पीने:peene जीना:jeena जीने:jeene
  जीवन:jeevan उम्मीद:ummeed करीब:kareeb गरीब:gareeb अमीर:ameer अजीब:ajeeb शरीर:shareer पनीर:paneer यकीन:yakeen तस्वीर:tasveer कीमत:keemat
  तरीका:tarika तरीके:tarike तारीख:tareekh तारीफ:tareef खरीद:khareed जमीन:zameen
  चीज:cheez चीजें:cheezein चीजों:cheezon जरूर:zaroor जरूरी:zaroori जरूरत:zaroorat जिंदगी:zindagi जिंदा:zinda जरा:zara जोर:zor
  मजा:maza मजे:maze मजेदार:mazedaar मजाक:mazak रोज:roz रोजाना:rozana आवाज:awaaz नजर:nazar हजार:hazaar हजारों:hazaron बाजार:bazaar
  इंतजार:intezaar जबरदस्त:zabardast तेज:tez तेजी:tezi सब्जी:sabzi प्याज:pyaaz ताजा:taaza वजन:wazan वजह:wajah मजबूत:mazboot दरवाजा:darwaza
  कमजोर:kamzor आजादी:azadi अंदाज:andaaz अंदाजा:andaza जिम्मेदारी:zimmedari जमाना:zamana जमाने:zamane मंजिल:manzil इज्जत:izzat
  वाला:wala वाली:wali वाले:wale वालों:walon वापस:wapas वैसे:waise वैसा:waisa वैसी:waisi वक्त:waqt वाह:wah वरना:warna वगैरह:wagairah वाकई:waqai
  दोस्तों:doston लोगों:logon दोनों:dono बातें:baatein बातों:baaton करें:karein देखें:dekhein चलें:chalein रखें:rakhein दें:dein लें:lein आंखें:aankhein
  बारे:baare सारे:saare सारा:saara सारी:saari बाकी:baaki काफी:kaafi बाहर:bahar सामने:saamne पानी:paani खाना:khana गाना:gaana गाने:gaane
  आसान:aasan आराम:aaram सवाल:sawal जवाब:jawab किताब:kitaab कमाल:kamaal शुरुआत,शुरूआत:shuruaat इस्तेमाल:istemal धन्यवाद:dhanyavaad
  गई:gayi गए:gaye नई:nayi नए:naye आई:aayi हुए:hue चाहिए:chahiye आइए:aaiye इसलिए:isliye इसीलिए:isiliye रुपए,रुपये:rupaye चाय:chai
  जाएगा,जायेगा:jayega जाएगी,जायेगी:jayegi जाएंगे,जायेंगे:jayenge पूरा:pura पूरी:puri पूरे:pure खूबसूरत:khoobsurat
  गांव:gaon पांव:paon मुंह:munh मां:maa पांच:paanch हंसी:hansi सिंह:singh स्वयं:swayam एवं:evam ॐ,ओम:om श्री:shri कृपया:kripya
  नमस्ते:namaste नमस्कार:namaskar मतलब:matlab अलविदा:alvida दिल्ली:delhi दिवाली:diwali लखनऊ:lucknow हैदराबाद:hyderabad
  बैंगलोर,बंगलौर:bangalore अहमदाबाद:ahmedabad पंजाब:punjab पंजाबी:punjabi इश्क:ishq फायदा:fayda फायदे:fayde हफ्ता:hafta
  फंस:phans फेंक:phenk फिरसे:phirse चम्मच:chammach लड़का:ladka लड़की:ladki थोड़ा:thoda बढ़िया:badhiya पढ़ाई:padhai
  जनवरी:january फरवरी:february मार्च:march अप्रैल:april मई:may जून:june जुलाई:july अगस्त:august सितंबर:september
  अक्टूबर,अक्तूबर:october नवंबर:november दिसंबर:december
  इसमें:ismein उसमें:usmein इनमें:inmein उनमें:unmein जिसमें:jismein किसमें:kismein लाख:lakh करोड़:crore अरे:arre दुःख:dukh
  ध्यान:dhyan ज्ञान:gyan चावल:chawal जीरा:jeera आलू:aloo चीनी:cheeni उम्र:umar खत्म:khatam बेहतरीन:behtareen बेकार:bekaar शादी:shaadi
  दिमाग:dimaag कृष्ण:krishna बहस:behes लहर:leher पसीना:paseena नतीजा:nateeja गुजर:guzar नजदीक:nazdeek
  फर्क:fark शख्स:shakhs लफ्ज:lafz फर्ज:farz कर्ज:karz मर्जी:marzi इजाजत:ijazat नाराज:naraz गजब:gazab जहर:zeher आजमा:aazma
`
