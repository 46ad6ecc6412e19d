// Cars on the region's roads, whoever sells them. Each entry is a name, then its other spellings.
// A spelling marked * is also an everyday word, so it counts only right after its make.

/** Keyed by make. Semicolons part the models. */
export const VEHICLES: Record<string, string> = {
  'Toyota, تويوتا, تيوتا, تايوتا, طويوطا': `
    Land Cruiser, landcruiser, cruiser, lc300, lc200, لاندكروزر, لاند كروزر, لاندكروز, لندكروزر, كروزر;
    Prado, land cruiser prado, برادو, لاندكروزر برادو, لاند كروزر برادو;
    Camry, camri, كامري, كمري; Corolla, corola, كورولا, كرولا, كورلا, كوريلا, كوروللا;
    Corolla Cross, كورولا كروس; Yaris, يارس, ياريس; RAV4, rav 4, راف فور, رافور, راف 4, راففور;
    Fortuner, فورتشنر, فورتشينر, فورشنر, فورتونر; Hilux, هايلكس, هايلوكس, هيلوكس, هيلكس;
    Avalon, افالون; Highlander, هايلاندر; Sequoia, سيكويا; FJ Cruiser, fj, اف جي;
    Innova, انوفا; Hiace, هايس; Supra, سوبرا; Tundra, تندرا; Previa, بريفيا; Aurion, اوريون;
    Raize, رايز; Veloz, فيلوز; C-HR, chr; Urban Cruiser, اوربان كروزر; Granvia, جرانفيا;
    *Rush, راش; *Crown, كراون; *Echo, *ايكو; *86, gr86`,
  'Nissan, nisan, نيسان': `
    Patrol, باترول, باترل, فتك, *بترول, *petrol; Patrol Safari, super safari, باترول سفاري;
    Altima, التيما, التما; *Sunny, صني; X-Trail, xtrail, اكس تريل, اكستريل;
    Pathfinder, باثفايندر, باثفندر; Maxima, مكسيما, ماكسيما; Sentra, سنترا; *Kicks, كيكس;
    X-Terra, xterra, اكستيرا, اكس تيرا; Armada, ارمادا; Tiida, تيدا; Micra, ميكرا; Juke, جوك;
    Navara, نافارا; Murano, مورانو; Qashqai, قشقاي; Urvan, اورفان; Magnite, ماجنايت;
    GT-R, gtr; *Z, 370z, *زد`,
  'Lexus, لكزس, ليكزس, لكسس, لكزز, ليكسس': `
    LX, ال اكس; LX 570, lx570, ال اكس 570, *570; LX 600, lx600, ال اكس 600, *600;
    *ES, اي اس; ES 350, es350; ES 300h, es300h; RX, ار اكس; RX 350, rx350;
    NX, ان اكس; NX 350, nx350; GX, جي اكس; GX 460, gx460; GX 550, gx550;
    *LS, ls430, ls460, ls500, ال اس; IS 300, is300; IS 350, is350; *UX; *GS; *LC; *RC`,
  'Honda, هوندا': `
    Accord, اكورد; Civic, سيفيك, سيفك; CR-V, crv, سي ار في; HR-V, hrv; ZR-V, zrv;
    *Pilot, بايلوت; *City, *سيتي; Odyssey, اوديسي; *Jazz, *جاز`,
  'Hyundai, hundai, هيونداي, هونداي, هيونداى, هونداى, هيوندا': `
    Elantra, النترا, الانترا, الينترا; Sonata, سوناتا; Tucson, توسان, توسون; *Accent, اكسنت;
    Santa Fe, santafe, سنتافي, سانتافي, سانتا في; Creta, كريتا; Kona, *كونا; Azera, ازيرا;
    Palisade, باليسيد; Staria, ستاريا; Verna, فيرنا; Veloster, فيلوستر; i10; i20; i30; *Venue`,
  'Kia, كيا': `
    Sportage, سبورتاج, سبورتج; Sorento, سورينتو, سورنتو; Cerato, سيراتو; Picanto, بيكانتو;
    Optima, اوبتيما; Telluride, تيلورايد; Seltos, سيلتوس; Pegas, بيجاس; Cadenza, كادينزا;
    Sonet, سونيت; K5; K8; *Rio, ريو; *Carnival, كرنفال; *Soul, *سول`,
  'Mitsubishi, ميتسوبيشي, متسوبيشي, ميتسوبيشى': `
    Pajero, باجيرو, بجيرو; Lancer, لانسر; Outlander, اوتلاندر; Montero, مونتيرو; ASX;
    Attrage, اتراج; Xpander, اكسباندر; L200; Eclipse Cross, *eclipse, اكليبس`,
  'Mazda, مازدا': `CX-5, cx5; CX-9, cx9; CX-30, cx30; CX-3, cx3; CX-60, cx60; CX-90, cx90; *3; *6`,
  'Ford, فورد': `
    Explorer, اكسبلورر; Expedition, اكسبدشن, اكسبيديشن; Mustang, موستنج, موستانج, موستنق;
    F-150, f150, اف 150; Taurus, تورس, توروس; Bronco, برونكو; Raptor, رابتر; *Edge, ايدج;
    *Ranger, *رينجر; *Focus, فوكس; *Fusion, فيوجن; *Escape; *Territory, تيريتوري; *Everest`,
  'Chevrolet, chevy, شيفروليه, شفروليه, شفرليه, شيفرولية, شفر': `
    Tahoe, تاهو; Silverado, سلفرادو, سيلفرادو; Suburban, سوبربان; Malibu, ماليبو;
    Camaro, كمارو, كامارو; Captiva, كابتيفا; Caprice, كابرس; Corvette, كورفيت; Cruze, *كروز;
    Traverse, ترافيرس; Impala, امبالا; Optra, اوبترا; Aveo, افيو; Blazer, بليزر; *Groove, جروف`,
  'GMC, جمس, جي ام سي': `Yukon, يوكن, يوكون; Sierra, سييرا, سيرا; Acadia, اكاديا; *Terrain, تيرين`,
  'Jeep, *جيب': `
    Wrangler, رانجلر, رانقلر; Grand Cherokee, جراند شيروكي; Cherokee, شيروكي;
    Gladiator, جلاديتور; *Compass, كومباس`,
  'Dodge, دودج, دوج': `*Charger, تشارجر; Challenger, تشالنجر; Durango, دورانجو; *Ram, *رام`,
  'Mercedes-Benz, mercedes, merc, benz, مرسيدس, مرسيدس بنز, مارسيدس, بنز': `
    C-Class, سي كلاس; C180; C200; C300; E-Class, اي كلاس; E200; E300; E350;
    S-Class, اس كلاس; S450; S500; S560; S580; G-Class, g wagon, جي كلاس; G63; G500;
    *A-Class, a200; GLE; GLC; GLS; GLA; CLA; CLS`,
  'BMW, بي ام دبليو, بي ام, بمو, بيمو': `
    X1; X3; X4; X5, اكس 5, اكس فايف; X6, اكس 6; X7, اكس 7; M3; M4; M5;
    3 Series; 320i, *320; 330i, *330; 5 Series; 520i, *520; 530i, *530; 540i;
    7 Series; 730Li, *730; 740Li, *740; 750Li, *750`,
  'Audi, *اودي': `A3; A4; A5; A6; A7; A8; Q3; Q5; Q7; Q8`,
  'Volkswagen, vw, فولكس واجن, فولكس فاجن, فولكس, فولكسفاغن': `
    *Golf, جولف; Tiguan, تيجوان; Touareg, طوارق; Passat, باسات; Teramont, تيرامونت; Jetta, جيتا`,
  'Land Rover, landrover, لاند روفر, لاندروفر': `
    Range Rover, rangerover, رنج روفر, رينج روفر, رانج روفر, رنج;
    Range Rover Sport, رنج روفر سبورت, رنج سبورت; Defender, ديفندر; *Discovery, ديسكفري;
    Evoque, range rover evoque, ايفوك; Velar, range rover velar, فيلار`,
  'Porsche, بورش, بورشه': `Cayenne, كايين; Macan, *ماكان; Panamera, باناميرا; Taycan, تايكان; *911`,
  'Infiniti, infinity, انفينيتي, انفنتي': `QX80; QX70; QX60; QX56; QX50; Q50; FX35`,
  'Suzuki, سوزوكي': `Jimny, جيمني; *Swift, سويفت; Vitara, فيتارا; Dzire, ديزاير; Baleno, بالينو`,
  'Renault, رينو': `Duster, داستر; Megane, ميجان; Koleos, كوليوس; *Logan, لوجان; *Symbol, سيمبول`,
  'Peugeot, بيجو': `*208; *301; *308; *508; *2008; *3008; *5008`,
  'Cadillac, كاديلاك, كدلك': `Escalade, اسكاليد; CT5; XT5; XT6`,
  'Lincoln, لينكولن, لنكولن': `Navigator, نافيجيتور; Aviator, افياتور; Nautilus`,
  'Tesla, تسلا, تيسلا': `Model 3, *موديل 3; Model Y, موديل واي; Model S; Model X; Cybertruck`,
  'MG, ام جي': `ZS; RX5; RX8; *HS; *GT; *5, mg5; *6, mg6`,
  'Geely, جيلي': `Coolray, كولراي; Monjaro, مونجارو; Emgrand, امجراند; Tugella, توجيلا`,
  'Changan, شانجان, شانقان': `CS35; CS75; CS85; CS95; Alsvin, السفن; Eado, ايدو; UNI-K; UNI-T`,
  'Chery, شيري': `Tiggo, تيجو; Tiggo 7, تيجو 7; Tiggo 8, تيجو 8; Arrizo, اريزو`,
  'Haval, هافال': `H6; H9; Jolion, جوليون; Dargo, دارجو`,
  'Jetour, جيتور': `T2; X70; X90; *Dashing, داشينج`,
  'BYD, بي واي دي': `Atto 3, atto; *Seal; *Han; *Song; *Qin`,
  'Genesis, جينيسيس, جنسس': `G70; G80; G90; GV70; GV80`,
  'Volvo, فولفو': `XC40; XC60; XC90; S90`,
  'Subaru, سوبارو': `Forester, فورستر; Outback; Impreza, امبريزا; WRX`,
  'Skoda, سكودا': `Octavia, اوكتافيا; Kodiaq, كودياك; *Superb`,
  'Isuzu, ايسوزو, اسوزو': `D-Max, dmax, ديماكس; MU-X, mux`,
  'Fiat, فيات': `Tipo, تيبو; *500`,
  'Opel, اوبل': `Astra, استرا; Corsa, كورسا; Insignia, انسيجنيا`,
  'Chrysler, كرايسلر': `*300, 300c; Pacifica`,
  'Maserati, مازيراتي': `Ghibli, جيبلي; Levante, ليفانتي`,
  'Bentley, بنتلي': `Bentayga, بنتايجا; *Continental`,
  'Rolls-Royce, رولز رويس, رولزرويس': `Cullinan, كولينان; *Ghost; *Phantom`,
  'Lamborghini, لامبورجيني, لمبرجيني': `Urus, اوروس; Huracan`,
  'Ferrari, فيراري': `*Roma; *488`,
  '*Mini, *ميني': `Cooper, كوبر; Countryman`,
  'Jaguar, جاكوار, جاغوار': `F-Pace, fpace; E-Pace; F-Type; XE; XF; XJ`,
  'Lada, لادا': `Niva, نيفا; Granta, جرانتا`,
  'Daihatsu, دايهاتسو': `Terios, تيريوس; Sirion, سيريون`,
  'Daewoo, دايو': `Lanos, لانوس; Nubira, نوبيرا`,
  'Hummer, همر': `H2; H3`,
  'Citroen, ستروين': `C3; C4; C5`,
  'Hongqi, هونشي': `H5; HS5`,
  'Exeed, اكسيد': `TXL; *VX`,
  'GAC, جي ايه سي': `GS3; GS4; GS8`,
};
