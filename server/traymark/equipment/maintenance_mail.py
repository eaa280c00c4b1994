from traymark.accounts.models import Center, Language
from traymark.core.mail import MailText
from traymark.equipment.models import Equipment


def render_maintenance_mail(equipment: Equipment, center: Center, language: Language) -> MailText:
    name, due_date = equipment.name, equipment.maintenance_due_date
    if language == Language.ZH:
        return MailText(
            f"{name}的保养于 {due_date} 到期",
            f"{center.name}\n\n{name}的保养于 {due_date} 到期。"
            "自当天起，在 Traymark 中登记保养之前，该设备不能使用。",
        )
    return MailText(
        f"Maintenance of {name} is due on {due_date}",
        f"{center.name}\n\nMaintenance of {name} is due on {due_date}. From that day it cannot "
        "be used until the maintenance is recorded in Traymark.",
    )
