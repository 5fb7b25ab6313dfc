- id: balule
  name: Balule
  type: camp
  label: Satellite camp
  lat: -24.05398
  lon: 31.73302
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Olifants or Satara.
  nameMeaning:
    text: A short form of the Tsonga name for the Olifants River.
    language: Tsonga
    source: https://southafrica.co.za/kruger-national-park-past-colour-bar.html
  history:
    text: >-
      Under segregation this camp was set aside, from 1932, for visitors who were not white. It was
      called Olifants until that name passed to the whites-only camp across the river.
    source: https://southafrica.co.za/kruger-national-park-past-colour-bar.html

- id: olifants
  name: Olifants
  type: camp
  label: Rest camp
  lat: -24.00455
  lon: 31.73869
  facilities: [fuel, shop, food, toilets, braai, pool]
  nameMeaning:
    text: >-
      “Elephants”. The camp shares its name with the river below it.
    language: Afrikaans
    source: https://www.voyagemozambique.fr/guide-mozambique/hebergement/olifants-main-camp

- id: letaba
  name: Letaba
  type: camp
  label: Rest camp
  lat: -23.85430
  lon: 31.57451
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      “Sand river”, from lehlaba.
    language: Sotho
    source: https://www.everand.com/article/578385298/History-Knp-History-Of-Camps

- id: shimuwini
  name: Shimuwini
  type: camp
  label: Bushveld camp
  lat: -23.71466
  lon: 31.26630
  facilities: [toilets, braai, pool]
  accessNote: Overnight guests only.
  nameMeaning:
    text: >-
      “At the baobab”. Several grow along the road to the camp.
    language: Tsonga
    source: https://www.roxannereid.co.za/blog/shimuwini-bushveld-camp-kruger-national-park

- id: boulders
  name: Boulders
  type: camp
  label: Bush lodge
  lat: -23.60793
  lon: 31.37501
  facilities: [toilets, braai]
  accessNote: Booked as a whole by one party, and closed to other visitors.

- id: tsendze
  name: Tsendze
  type: camp
  label: Satellite camp
  lat: -23.55647
  lon: 31.44417
  facilities: [toilets, braai, camping]
  accessNote: Overnight guests only. Check in at Mopani.
  nameMeaning:
    text: After the Tsendze River, whose name is given as “the one with many bends”.
    language: Probably Tsonga
    source: http://www.thekruger.com/mopani/tshongololos142.htm

- id: mopani
  name: Mopani
  type: camp
  label: Rest camp
  lat: -23.52164
  lon: 31.39913
  facilities: [fuel, shop, food, toilets, braai, pool]
  nameMeaning:
    text: >-
      After the mopane veld around the camp. One writer translates the word as “butterfly”, for the
      shape of the tree's paired leaflets.
    language: Tswana
    source: https://wereldwyd.co.za/natuurhoekie-74-uittreksel-uit-op-vlerke-boekereeks-oor-die-name-van-plekke-in-die-nasionale-krugerwildtuin

- id: bateleur-camp
  name: Bateleur
  type: camp
  label: Bushveld camp
  lat: -23.23343
  lon: 31.20136
  facilities: [toilets, braai]
  accessNote: Overnight guests only.
  nameMeaning:
    text: After the bateleur eagle, whose own name is French for an acrobat.
    language: French
    source: https://ingrids-welt.de/reise/sa/html/knp_campbalteleur.htm

- id: shingwedzi
  name: Shingwedzi
  type: camp
  label: Rest camp
  lat: -23.10784
  lon: 31.43415
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      After the river. The name is said to join Shing-xa-goli, probably a local headman, with
      njwetse, the sound of iron scraping on iron. Others translate it as “place of ironstone”.
    language: Tsonga
    source: https://af.wikipedia.org/wiki/Shingwedzi
  history:
    text: >-
      The camp was laid out late in 1933, in ranger Bert Tomlinson's time, and had its first three
      huts by 1935. It became a year-round camp when the tar road arrived in 1977.
    source: https://af.wikipedia.org/wiki/Shingwedzi

- id: sirheni
  name: Sirheni
  type: camp
  label: Bushveld camp
  lat: -22.94606
  lon: 31.22154
  facilities: [toilets, braai]
  accessNote: Overnight guests only.
  nameMeaning:
    text: >-
      “Burial place”, said to refer to an elephant graveyard near the camp.
    language: Tsonga
    source: http://africawild-forum.com/viewtopic.php?f=35&t=7369

- id: punda-maria
  name: Punda Maria
  type: camp
  label: Rest camp
  lat: -22.69187
  lon: 31.01659
  otherNames: [Punda Milia]
  facilities: [fuel, shop, food, toilets, braai, pool, camping]
  nameMeaning:
    text: >-
      A play on punda milia, “zebra”, the first animals that ranger J. J. Coetser met here in 1919,
      and on the name of his wife, Maria. Some say that he simply had the Swahili wrong.
    language: Swahili
    source: https://dewetswild.com/2013/11/02/punda-maria-rest-camp-kruger-national-park/

- id: pafuri-border-camp
  name: Pafuri Border Camp
  type: camp
  label: Guest houses
  lat: -22.44968
  lon: 31.31066
  otherNames: [TEBA, WENELA]
  facilities: [toilets, braai, pool]
  accessNote: Overnight guests only.
  nameMeaning:
    text: An altered form of Maphaphuli, the name of a Venda chief.
    language: Venda
    source: https://www.wilderness-safaris.com/blog/posts/pafuri-of-the-ages
  history:
    text: >-
      This was a post of Wenela, the agency that recruited men in Mozambique for the Johannesburg
      gold mines. Pafuri was a staging post on the recruits' long journey to the railhead. Harold
      Mockford served here as recruiter for 47 years, until 1985.
    source: http://takingthegap.blogspot.com/2011/10/kruger-national-park-punda-maria-and.html
