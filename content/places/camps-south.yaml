- id: malelane
  name: Malelane
  type: camp
  label: Satellite camp
  lat: -25.47686
  lon: 31.51164
  otherNames: [Malalane]
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Malelane Gate.
  nameMeaning:
    text: >-
      Disputed. One account traces it to the Malalane regiment of King Mswati II, which guarded the
      Crocodile River crossing; another to emlalani, “place of the lala palms”.
    language: Swati
    source: http://www.sanparks.org/forums/viewtopic.php?p=506939

- id: berg-en-dal
  name: Berg-en-Dal
  type: camp
  label: Rest camp
  lat: -25.42626
  lon: 31.44746
  otherNames: [Berg en Dal]
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      “Mountain and dale”, for the camp's setting among the hills.
    language: Afrikaans
    source: https://www.sanparks.org/forums/viewtopic.php?p=27826

- id: crocodile-bridge
  name: Crocodile Bridge
  type: camp
  label: Rest camp
  lat: -25.35833
  lon: 31.89391
  otherNames: [Krokodilbrug, Croc Bridge]
  facilities: [fuel, shop, food, toilets, braai, camping]
  accessNote: >-
    Fuel may be unavailable: the filling station has been reported closed, so ask first. Komatipoort
    and Lower Sabie also sell it. Food is takeaway only.
  nameMeaning:
    text: After the bridge that carried the Selati railway over the Crocodile River.
    language: English
    source: https://www.everand.com/article/456615201/Knp-History-History-Of-Camps

- id: biyamiti
  name: Biyamiti
  type: camp
  label: Bushveld camp
  lat: -25.30811
  lon: 31.71035
  otherNames: [Mbyamiti]
  facilities: [toilets, braai]
  accessNote: Overnight guests only.
  nameMeaning:
    text: >-
      After the Biyamiti River. One reading is “a fence of sharpened wooden stakes”, but the
      translation is uncertain.
    language: Tsonga
    source: https://bushsnob.com/tag/biyamiti-bush-camp

- id: pretoriuskop
  name: Pretoriuskop
  type: camp
  label: Rest camp
  lat: -25.16899
  lon: 31.26870
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      “Pretorius's hill”, usually said to recall Willem Pretorius, who died of fever and was buried
      nearby. This is disputed: some historians credit President M. W. Pretorius, who visited in
      1865.
    language: Afrikaans
    source: https://4x4afrika.com/2023/03/23/the-story-of-pretoriuskop/

- id: lower-sabie
  name: Lower Sabie
  type: camp
  label: Rest camp
  lat: -25.11994
  lon: 31.91438
  otherNames: [Onder-Sabie]
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      After the Sabie River, whose crocodiles and slippery rocks made it dangerous to ford. The
      origin is disputed: either the Swati sabisa, given as “frightening” or “be careful”, or a
      Tsonga name meaning “fearsome river”.
    language: Swati or Tsonga
    source: https://4x4afrika.com/2023/05/03/lovely-lower-sabie/

- id: skukuza
  name: Skukuza
  type: camp
  label: Rest camp
  lat: -24.99651
  lon: 31.59199
  otherNames: [Sabi Bridge]
  facilities: [fuel, shop, food, toilets, braai, pool, camping, atm, doctor]
  nameMeaning:
    text: >-
      “He who sweeps clean”, from sikhukhuza; it is often given as Tsonga. Local people gave the
      nickname to the first warden, James Stevenson-Hamilton, in bitterness at being moved from
      their homes to make way for the reserve. Others say that it was for clearing out poachers.
    language: Zulu
    source: https://www.everand.com/article/449312693/Knp-History-History-Of-Camps

- id: talamati
  name: Talamati
  type: camp
  label: Bushveld camp
  lat: -24.55625
  lon: 31.55520
  facilities: [toilets, braai]
  accessNote: Overnight guests only.
  nameMeaning:
    text: >-
      “Plenty of water”. The riverbed is usually dry, but the clay below holds water like a sponge.
    language: Tsonga
    source: http://africawild-forum.com/viewtopic.php?f=35&t=7369

- id: orpen
  name: Orpen
  type: camp
  label: Rest camp
  lat: -24.47566
  lon: 31.39048
  facilities: [fuel, shop, toilets, braai, pool]
  accessNote: Fuel is sold at the entrance gate. The pool is for overnight guests only.
  nameMeaning:
    text: >-
      Honours the Orpen family. In the 1930s and 1940s Eileen Orpen bought seven farms, almost
      24,500 hectares, and gave them to the park.
    language: English
    source: https://www.sanparks.org/forums/viewtopic.php?p=27826

- id: maroela
  name: Maroela
  type: camp
  label: Satellite camp
  lat: -24.45610
  lon: 31.39912
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Orpen.
  nameMeaning:
    text: The marula tree.
    language: Afrikaans
    source: https://treesa.org/?p=6177

- id: tamboti
  name: Tamboti
  type: camp
  label: Satellite camp
  lat: -24.45398
  lon: 31.40526
  otherNames: [Tamboti Tented Camp]
  facilities: [toilets, braai]
  accessNote: Overnight guests only. Check in at Orpen.
  nameMeaning:
    text: The name of a tree, which is umThombothi in Zulu.
    language: English
    source: https://pza.sanbi.org/spirostachys-africana

- id: satara
  name: Satara
  type: camp
  label: Rest camp
  lat: -24.39220
  lon: 31.78047
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      From satra, “seventeen”. The story goes that an Indian surveyor noted the number while farms
      were being laid out here.
    language: Hindi
    source: https://www.sanparks.org/forums/viewtopic.php?p=27826

- id: roodewal
  name: Roodewal
  type: camp
  label: Bush lodge
  lat: -24.14663
  lon: 31.63285
  facilities: [toilets, braai]
  accessNote: Booked as a whole by one party, and closed to other visitors.
