- id: olifants-high-water-bridge
  name: Olifants High-water Bridge
  type: other
  label: Bridge
  lat: -24.06154
  lon: 31.68922
  nameMeaning:
    text: After the Olifants River, whose name means “elephants”.
    language: Afrikaans
    source: https://www.voyagemozambique.fr/guide-mozambique/hebergement/olifants-main-camp

- id: letaba-high-water-bridge
  name: Letaba High-water Bridge
  type: other
  label: Bridge
  lat: -23.81225
  lon: 31.58230
  nameMeaning:
    text: >-
      “Sand river”, from lehlaba.
    language: Sotho
    source: https://www.everand.com/article/578385298/History-Knp-History-Of-Camps

- id: letaba-low-water-bridge
  name: Letaba Low-water Bridge
  type: other
  label: Bridge
  lat: -23.75926
  lon: 31.37118
  nameMeaning:
    text: >-
      “Sand river”, from lehlaba.
    language: Sotho
    source: https://www.everand.com/article/578385298/History-Knp-History-Of-Camps

- id: tsendze-crossing
  name: Tsendze Crossing
  type: other
  label: River crossing
  lat: -23.61650
  lon: 31.44983
  nameMeaning:
    text: After the Tsendze River, whose name is given as “the one with many bends”.
    language: Probably Tsonga
    source: http://www.thekruger.com/mopani/tshongololos142.htm

- id: tropic-of-capricorn
  name: Tropic of Capricorn
  type: other
  label: Landmark
  lat: -23.43901
  lon: 31.34158

- id: dipeni
  name: Dipeni
  type: other
  label: Historical marker
  lat: -23.21402
  lon: 31.54416
  otherNames: [Dipene]
  history:
    text: >-
      A dip was built here in 1938, in an attempt to stop an outbreak of foot-and-mouth disease from
      spreading.
    source: https://pathfinda.com/en/routes/national-parks/kruger-national-park-sand-roads/s50

- id: shingwedzi-causeway
  name: Shingwedzi Causeway
  type: other
  label: River crossing
  lat: -23.10723
  lon: 31.43760
  nameMeaning:
    text: >-
      After the river. The name is said to join Shing-xa-goli, probably a local headman, with
      njwetse, the sound of iron scraping on iron. Others translate it as “place of ironstone”.
    language: Tsonga
    source: https://af.wikipedia.org/wiki/Shingwedzi

- id: shingwedzi-high-water-bridge
  name: Shingwedzi High-water Bridge
  type: other
  label: Bridge
  lat: -23.09350
  lon: 31.41870
  nameMeaning:
    text: >-
      After the river. The name is said to join Shing-xa-goli, probably a local headman, with
      njwetse, the sound of iron scraping on iron. Others translate it as “place of ironstone”.
    language: Tsonga
    source: https://af.wikipedia.org/wiki/Shingwedzi

- id: nkulumbeni-crossing
  name: Nkulumbeni Crossing
  type: other
  label: River crossing
  lat: -23.01177
  lon: 31.37122

- id: luvuvhu-bridge
  name: Luvuvhu Bridge
  type: other
  label: Bridge
  lat: -22.42261
  lon: 31.21917
  otherNames: [Pafuri Bridge, Levubu]
  nameMeaning:
    text: >-
      Disputed. The river is named either for the muvuvhu, a bushwillow of its banks, or for its
      hippos.
    language: Venda
    source: https://umgeniestuary.blogspot.com/2011/10/tales-from-great-north-some-stories.html
