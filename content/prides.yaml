- id: vurhami
  name: Vurhami Pride
  notes: >-
    A well-known pride of the far south-east, often seen where the H4-2 crosses the Vurhami, a few
    kilometres from Crocodile Bridge. In July 2017 a visitor counted eight or nine, with a big male,
    resting in the riverbed and on the dam wall beside the bridge. In 2018 they still held the
    ground between the gate and the dam.
  source: https://travelswithpaulagilhooley.com/2017/07/09/the-vurhami-pride-in-kruger-national-park/
  updatedAt: 2017-07-09
  anchors:
    - { name: Crocodile Bridge Gate, lat: -25.35848, lon: 31.89259 }
    - { name: H4-2 at the S25, lat: -25.34737, lon: 31.88401 }
    - { name: Vurhami Bridge, lat: -25.33458, lon: 31.87978 }
    - { name: H4-2 at the S28, lat: -25.3326, lon: 31.8799 }

- id: hamiltons
  name: Hamiltons Pride
  notes: >-
    The larger of the two resident prides of the Mluwati concession, usually found around Hamiltons
    Tented Camp, just off the S36. Guides counted 15 lionesses during the drought of 2015 and 2016,
    and as few as seven at other times. Now and then the pride wanders towards Imbali. Males seldom
    hold this ground for more than two or three years.
  source: https://imbali.com/guide-news-imbali-concession/
  updatedAt: 2024-01-01 # the source gives only the year
  anchors:
    - { name: Hamiltons Tented Camp, lat: -24.624, lon: 31.673 }
    - { name: Imbali Safari Lodge, lat: -24.601, lon: 31.63 }

- id: imbali
  name: Imbali Pride
  notes: >-
    Four or five lionesses and their young, never more than ten lions in all. They live between the
    Imbali and Hoyo Hoyo lodges, on private concession roads west of the S36, and range out of the
    park into the northern Sabi Sand. Guides think that they once belonged to the Hamiltons Pride,
    because the two rarely fight.
  source: https://imbali.com/guide-news-imbali-concession/
  updatedAt: 2024-01-01 # the source gives only the year
  anchors:
    - { name: Imbali Safari Lodge, lat: -24.601, lon: 31.63 }
    - { name: Hoyo Hoyo Safari Lodge, lat: -24.6, lon: 31.597 }

- id: shishangaan
  name: Shishangaan Pride
  notes: >-
    Known to guides as the Shish Pride, these lions hold the south of the Singita concession, where
    the N'wanetsi and Sweni rivers enter the Lebombo. Late in 2023 they numbered 24, counting 15
    cubs and the two Trichardt males.
  source: https://wildfact.com/forum/topic-coalitions-of-kruger-national-park?mode=threaded&pid=199203
  updatedAt: 2023-12-13
  anchors:
    - { name: Singita Lebombo, lat: -24.452, lon: 31.978 }
    - { name: S41 at the N'wanetsi River, lat: -24.40141, lon: 31.95298 }

- id: mananga
  name: Mananga Pride
  notes: >-
    A big pride centred on Gudzani Dam, near the eastern end of the S100. In July 2022 it moved in
    two parts: two lionesses with six cubs stayed close to the dam, while 17 others hunted south and
    east into the Singita concession, once as far as the Mozambican border.
  source: https://singita.com/2022/07/kruger-national-park-july-2022/
  updatedAt: 2022-07-01 # the source gives only the month
  anchors:
    - { name: Gudzani Dam, lat: -24.364, lon: 31.923 }
    - { name: S41 at the Gudzani stream, lat: -24.37762, lon: 31.93377 }

- id: boyela
  name: Boyela Pride
  notes: >-
    Researchers followed this pride from 1999 to 2004, so the record is an old one. At the start it
    had four adult males and ten lionesses. It ranged over about 600 square kilometres of the
    northern plains, and was related to all its neighbours. One of its lionesses weighed 182.5 kg,
    the heaviest then recorded in the park.
  source: https://docsbay.net/northern-kruger-lions
  updatedAt: 2004-10-13
  anchors:
    - { name: Plains north-east of Babalala, lat: -22.837, lon: 31.299 }
    - { name: Boyela Waterhole, lat: -22.943, lon: 31.285 }
    - { name: N'warihlangari Waterhole, lat: -22.993, lon: 31.318 }

- id: jock
  name: Jock Pride
  notes: >-
    The pride best known to the guides of the Jock concession, though this record is an old one. In
    March 2013 rival prides had pushed it into country without roads. Seven of its cubs were nearly
    a year old, the survivors of 13 counted four months earlier.
  source: http://www.jocksafarilodge.com/propertyblogarticle.asp?id=263&categoryid=23
  updatedAt: 2013-03-01 # the source gives only the month
  anchors:
    - { name: Jock Safari Lodge, lat: -25.216, lon: 31.564 }
    - { name: Fitzpatrick's Lodge, lat: -25.224, lon: 31.567 }

- id: talamati-breakaway
  name: Talamati Breakaway Pride
  notes: >-
    In September 2021 these lionesses were moving between the waterholes around Hoyo Hoyo, on the
    western edge of the Mluwati concession. That month they brought down a buffalo bull, only to
    lose it to two big male lions.
  source: https://hamiltonstentedcamp.co.za/mluwati-concession-september-2021/
  updatedAt: 2021-09-01 # the source gives only the month
  anchors:
    - { name: Hoyo Hoyo Safari Lodge, lat: -24.6, lon: 31.597 }

- id: mountain
  name: Mountain Pride
  notes: >-
    Once the pride seen most often on the Singita concession. By July 2022 guides believed that it
    had moved almost entirely into Mozambique, probably because the larger Mananga Pride was pushing
    east. The outline shows its former ground.
  source: https://singita.com/2022/07/kruger-national-park-july-2022/
  updatedAt: 2022-07-01 # the source gives only the month
  # Anchor source (November 2013): https://singita.com/wildife-report/singita-kruger-national-park-7/
  anchors:
    - { name: Upper Xhikelengane stream, lat: -24.271, lon: 31.929 }
    - { name: Middle Xhikelengane stream, lat: -24.32, lon: 31.951 }

- id: xhirombe
  name: Xhirombe Pride
  notes: >-
    An offshoot of the Mountain Pride, and in May 2013 the smallest pride of the Singita concession,
    so the record is an old one. It lived in the hills of the south, where its three cubs played on
    the rocks near the lodge.
  source: https://singita.com/wildife-report/singita-kruger-national-park-2/
  updatedAt: 2013-05-01 # the source gives only the month
  anchors:
    - { name: Singita Lebombo, lat: -24.452, lon: 31.978 }
